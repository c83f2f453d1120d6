import { isQuietAt, type Member } from "@family-trail/core";
import { lookOf } from "@family-trail/core/trail";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Companion } from "@/components/companions/Companion";
import { AppText, Touchable } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import { useClock } from "@/hooks/useToday";
import { formatTime } from "@/src/i18n/dates";
import { IDLE_MS, noteUse, useIsIdleFor } from "./idleness";

/** True in this device's quiet hours, once the board has been left alone. */
export function useIsDimmed(): boolean {
  const store = useAppStore();
  const isQuiet = useClock((time) => isQuietAt(time, store.getState().prefs));
  return useIsIdleFor(IDLE_MS.dim) && isQuiet;
}

/** Stands in for the dimmed board, so that the tap that wakes it ticks nothing. */
export function NightShade({ onBoard }: { onBoard: Member[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const sleepers = onBoard.filter((child) => lookOf(child) === "storybook");
  const color = palette.onNight;
  return (
    <Touchable
      role="button"
      aria-label={t("child.board.wake")}
      onPress={noteUse}
      style={[styles.shade, { backgroundColor: palette.night }]}
    >
      <StatusBar hidden />
      <AppText variant="display" allowFontScaling={false} style={[styles.time, { color }]}>
        {useClock(formatTime)}
      </AppText>
      <View style={styles.sleepers}>
        {sleepers.map(({ id }) => (
          <Companion key={id} memberId={id} pose="resting" size={96} />
        ))}
      </View>
      <AppText center style={{ color }}>
        {t("child.board.wake")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shade: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  time: { fontSize: 64, lineHeight: 76 },
  sleepers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", opacity: 0.45 },
});
