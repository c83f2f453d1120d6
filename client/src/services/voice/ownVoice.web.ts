import { getAvailableVoicesAsync } from "expo-speech";
import type * as onPhones from "./ownVoice";

const baseLanguage = (tag: string) => tag.split(/[-_]/)[0];

/** A browser's other voices send the text to a server. */
export const findOwnVoice: typeof onPhones.findOwnVoice = async () => {
  const voices = await getAvailableVoicesAsync();
  const local = voices.filter((voice) => "localService" in voice && voice.localService);
  const best =
    local.find(({ language }) => language === navigator.language) ??
    local.find(({ language }) => baseLanguage(language) === baseLanguage(navigator.language)) ??
    local[0];
  return best ? { voice: best.identifier, language: best.language } : null;
};
