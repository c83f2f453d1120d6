import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ReceivedCheers } from "@/components/today/ReceivedCheers";
import { spokenRow, timeWords } from "@/components/today/rowWords";
import { StepPicture } from "@/components/today/StepPicture";
import { useRowFacts } from "@/components/today/useRowFacts";
import { useRowTick } from "@/components/today/useRowTick";
import type { Row } from "@/components/today/useTick";
import { AppText, TickBox, Touchable } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useSteadyTap } from "./useSteadyTap";

/** With less room than this, counted in text size, the title goes under the picture. */
const BESIDE_FROM = 270;
const BIG_TITLE_FROM = 360;

/** A step for someone who may not read: a big picture and a big tick, and all of it one button. */
export const ChildRow = memo(function ChildRow(row: Row) {
  const palette = usePalette();
  const room = useWindowDimensions().width / useTextScale();
  const stacked = room < BESIDE_FROM;
  const facts = useRowFacts(row);
  const [isDone, toggle] = useRowTick(row);
  const tap = useSteadyTap(toggle);
  if (!facts) return null;

  const ground = isDone
    ? { backgroundColor: palette.tintSoft, borderColor: palette.accent }
    : {
        backgroundColor: facts.mayTick ? palette.raised : palette.card,
        borderColor: palette.border,
      };
  const title = (
    <AppText
      variant="heading"
      style={[room >= BIG_TITLE_FROM && styles.title, !stacked && styles.beside]}
    >
      {facts.step.title}
    </AppText>
  );
  return (
    <Touchable
      testID="child-row"
      role="checkbox"
      aria-label={spokenRow(facts, timeWords(facts))}
      aria-checked={isDone}
      disabled={!facts.mayTick}
      onPress={tap}
      style={[styles.card, ground]}
    >
      <View style={styles.line}>
        <StepPicture step={facts.step} size={facts.mayTick ? 48 : 32} />
        {!stacked && title}
        {(facts.mayTick || isDone) && <TickBox checked={isDone} size={50} />}
      </View>
      {stacked && title}
      <View style={styles.cheers}>
        <ReceivedCheers facts={facts} size={22} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...shadows.soft,
    marginBottom: spacing.xs,
    padding: 14,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  title: { fontSize: 21, lineHeight: 27 },
  beside: { flex: 1 },
  cheers: { position: "absolute", top: 2, end: 4 },
});
