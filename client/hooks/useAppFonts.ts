import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { fonts } from "@/constants/theme";

/** True once text can be drawn. A font that fails to load falls back to the system's. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: Nunito_500Medium,
    [fonts.bold]: Nunito_700Bold,
    [fonts.heavy]: Nunito_800ExtraBold,
    ...Feather.font,
  });
  return loaded || error !== null;
}
