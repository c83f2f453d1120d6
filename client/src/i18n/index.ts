import { use as withPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { isolated } from "./direction";
import { english } from "./locales/en";
import type { laterEnglish } from "./locales/en/later";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english & typeof laterEnglish };
  }
}

// Where Hermes lacks Intl.PluralRules, i18next falls back to "one" and "other", which suits English.
void withPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: english } },
  // Each spares every lookup a guess.
  fallbackLng: false,
  keySeparator: ".",
  nsSeparator: false,
  initAsync: false,
  interpolation: { escape: (value) => isolated(String(value)) },
});
