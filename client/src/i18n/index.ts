import { use as withPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { isolated } from "./direction";
import { english } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// Where Hermes lacks Intl.PluralRules, i18next falls back to "one" and "other", which suits English.
void withPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escape: (value) => isolated(String(value)) },
});
