import { isAdult } from "@family-trail/core";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Button, useAnnouncement } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { usePref } from "@/hooks/usePref";
import { navigationRef } from "@/src/navigation/navigationRef";
import { Spotlight } from "./Spotlight";

const STOPS = [
  { id: "today", tab: "Today" },
  { id: "goals", tab: "Goals" },
  { id: "schedule", tab: "Schedule" },
] as const;

type Stop = (typeof STOPS)[number];

const watchRoute = (onChange: () => void) => navigationRef.addListener("state", onChange);

const currentStop = () =>
  STOPS.find(({ tab }) => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === tab);

export function TourOverlay() {
  const [done, setDone] = usePref("tourDone");
  return done ? null : <RunningTour onEnd={() => setDone(true)} />;
}

/** The card belongs to the open tab, so the tour waits while someone tries what it points at. */
function RunningTour({ onEnd }: { onEnd: () => void }) {
  const stop = useSyncExternalStore(watchRoute, currentStop);
  if (!stop) return null;
  return (
    <>
      <Spotlight targetId={stop.id} />
      <TourCard stop={stop} onEnd={onEnd} />
    </>
  );
}

interface TourCardProps {
  stop: Stop;
  onEnd: () => void;
}

function TourCard({ stop, onEnd }: TourCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const text = t(`tour.${stop.id}.${isAdult(useViewer()) ? "adult" : "child"}`);
  const number = STOPS.indexOf(stop) + 1;
  const next = STOPS[number];
  useAnnouncement(text);

  function advance() {
    navigationRef.navigate("Tabs", { screen: next?.tab ?? "Today" });
    if (!next) onEnd();
  }

  const bottom = Math.max(insets.bottom, sizes.tabBar.margin) + sizes.tabBar.height + spacing.md;
  return (
    <View style={[styles.dock, { bottom }]}>
      <View
        role="dialog"
        aria-label={t("tour.label")}
        style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.border }]}
      >
        <ScrollView tabIndex={0} aria-live="polite" contentContainerStyle={styles.words}>
          <AppText variant="label" tone="accent">
            {t("tour.count", { number, total: STOPS.length })}
          </AppText>
          <AppText variant="heading" role="heading" aria-level={2}>
            {t(`tour.${stop.id}.title`)}
          </AppText>
          <AppText tone="secondary">{text}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          {next && <Button compact variant="quiet" label={t("tour.skip")} onPress={onEnd} />}
          <Button
            compact
            label={t(next ? "tour.next" : "tour.finish")}
            onPress={advance}
            style={styles.next}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    top: "33%",
    start: sizes.tabBar.margin,
    end: sizes.tabBar.margin,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  card: {
    ...shadows.floating,
    flexShrink: 1,
    width: "100%",
    maxWidth: 440,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  words: { gap: spacing.xs },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
  next: { minWidth: 96 },
});
