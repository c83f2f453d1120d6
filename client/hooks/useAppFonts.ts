import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { fonts } from "@/constants/theme";

// A font that fails to load falls back to the system's.
const loading = loadAsync({
  [fonts.regular]: Nunito_500Medium,
  [fonts.bold]: Nunito_700Bold,
  [fonts.heavy]: Nunito_800ExtraBold,
  ...Feather.font,
}).catch(() => undefined);

/** True once text can be drawn. */
export function useAppFonts(): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => void loading.then(() => setReady(true)), []);
  return isReady;
}
