import type { Day } from "@family-trail/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shallowEqual } from "react-redux";
import { type Row, rowKey, tickOf } from "@/components/today/useRow";
import { AppText, Emoji, Icon, TickBox } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { ColumnList } from "./ColumnList";
import { TILE_GAP } from "./layout";
import { MultiTouchable } from "./MultiTouchable";
import { NothingNow } from "./NothingNow";
import { StepTile } from "./StepTile";
import { useSteadyTap } from "./useSteadyTap";

interface OneAtATimeProps {
  today: Day;
  routine: Row[];
  width: number;
}

/** A ticked picture stays this long, so that the child sees it done. */
export const MOVE_ON_MS = 1200;

/** A routine as one large picture, with the next one small beside it. */
export function OneAtATime({ today, routine, width }: OneAtATimeProps) {
  const { height } = useWindowDimensions();
  const open = useFamily((data) => routine.filter((row) => !tickOf(data, row)), shallowEqual);
  const [shownKey, setShownKey] = useState<string>();
  const shown = routine.find((row) => rowKey(row) === shownKey) ?? open[0];
  if (shown && rowKey(shown) !== shownKey) setShownKey(rowKey(shown));

  const others = open.filter((row) => row !== shown);
  const next =
    others.find((row) => shown && routine.indexOf(row) > routine.indexOf(shown)) ?? others[0];
  const nextKey = next && rowKey(next);
  const isDone = !!shown && !open.includes(shown);
  useEffect(() => {
    if (!isDone) return;
    const timer = setTimeout(() => setShownKey(nextKey), MOVE_ON_MS);
    return () => clearTimeout(timer);
  }, [isDone, nextKey]);

  const nextWidth = Math.min(Math.max(width * 0.22, 52), 140);
  const shownWidth = Math.min(width - nextWidth - TILE_GAP, 460);
  const stage = shown ? (
    <View key="stage" aria-live="polite" style={styles.stage}>
      {/* Without a key, so that a run of taps that outlasts the picture still counts as one. */}
      <StepTile
        row={shown}
        width={shownWidth}
        pictureSize={Math.min(shownWidth * 0.6, height * 0.24)}
      />
      {next && <NextStep row={next} width={nextWidth} onPress={() => setShownKey(nextKey)} />}
    </View>
  ) : (
    <NothingNow key="nothing" day={today} />
  );
  return <ColumnList items={[stage, <Beads key="beads" {...{ routine, open }} />]} />;
}

function NextStep({ row, width, onPress }: { row: Row; width: number; onPress: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const step = useFamily((data) => data.steps[row.stepId]);
  return (
    <MultiTouchable
      role="button"
      aria-label={t("child.oneAtATime.nextLabel", { title: step?.title })}
      onPress={useSteadyTap(onPress)}
      style={[styles.next, { width, backgroundColor: palette.muted }]}
    >
      <Icon name="arrow-right" size={18} color={palette.secondary} />
      <Emoji size={width * 0.5}>{step?.picture ?? ""}</Emoji>
      <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.3}>
        {t("child.oneAtATime.next")}
      </AppText>
    </MultiTouchable>
  );
}

/** The whole routine in small, so that a child can see its end coming. */
function Beads({ routine, open }: { routine: Row[]; open: Row[] }) {
  const { t } = useTranslation();
  const total = routine.length;
  if (total < 2) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("today.status.some", { done: total - open.length, total })}
      style={styles.beads}
    >
      {routine.map((row) => (
        <TickBox key={rowKey(row)} checked={!open.includes(row)} size={20} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: TILE_GAP },
  next: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  beads: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
