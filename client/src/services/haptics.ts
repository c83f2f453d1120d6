import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const feels = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  select: () => Haptics.selectionAsync(),
  celebrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function haptic(feel: keyof typeof feels): void {
  if (Platform.OS === "web") return;
  // Some phones have no motor; the tap still counts.
  feels[feel]().catch(() => {});
}
