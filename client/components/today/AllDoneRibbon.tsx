import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji, useAnnouncement } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { dayStateOf, isAllDone } from "./dayState";

/** Hangs on the corner of a small trail, where it is always seen and moves no row. */
export function AllDoneRibbon(scope: ListScope) {
  const { t } = useTranslation();
  const isToday = scope.day === useToday();
  const allDone = useFamily((data) => isAllDone(dayStateOf(data, scope)));
  return (
    <View aria-live="polite" style={styles.corner}>
      {allDone && (
        <Ribbon text={t(isToday ? "today.status.allDoneToday" : "today.status.allDone")} />
      )}
    </View>
  );
}

function Ribbon({ text }: { text: string }) {
  const palette = usePalette();
  useAnnouncement(text);
  return (
    <View
      style={[styles.ribbon, { backgroundColor: palette.accentStrong, borderColor: palette.page }]}
    >
      <Emoji size={13}>🎉</Emoji>
      <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", end: -spacing.sm, bottom: -spacing.xs, pointerEvents: "none" },
  ribbon: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  words: { fontSize: 13 },
});
