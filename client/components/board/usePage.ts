import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A phone on its side is lower than this, and a tablet is not. */
const LOW_UNDER = 480;

/** The width clear of notches, and whether parts must stand beside each other for lack of height. */
export function usePage(): { width: number; isSideways: boolean } {
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return { width: width - left - right, isSideways: height < LOW_UNDER && width > LOW_UNDER };
}
