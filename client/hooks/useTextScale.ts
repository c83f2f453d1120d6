import { useWindowDimensions } from "react-native";
import { browserTextScale } from "@/src/services/browserTextScale";

/** How much the reader has enlarged text: 1 by default, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserTextScale;
}

/** Text this large needs a row's full width, so pictures and controls make way. */
export const useLargeText = (): boolean => useTextScale() > 1.3;
