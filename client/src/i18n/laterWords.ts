import i18next from "i18next";
import { laterEnglish } from "./locales/en/later";

export function addLaterWords(): void {
  i18next.addResourceBundle("en", "translation", laterEnglish);
}
