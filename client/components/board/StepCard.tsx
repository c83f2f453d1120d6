import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { spokenRow } from "@/components/today/rowWords";
import type { Row, ShownRow } from "@/components/today/useRow";
import { useTick } from "@/components/today/useTick";
import { TickBox } from "@/components/ui";
import { shadows } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import { playTickSound } from "@/src/services/tickSound";
import { noteUse } from "./idleness";
import { MultiTouchable } from "./MultiTouchable";
import { useSteadyTap } from "./useSteadyTap";

interface StepCardProps {
  row: Row;
  facts: ShownRow;
  when: string;
  /** The look of its tick box, or null for none. */
  box: { size?: number; style?: StyleProp<ViewStyle> } | null;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The checkbox under every shape that a child's step takes. */
export function StepCard({ row, facts, when, box, style, children }: StepCardProps) {
  const palette = usePalette();
  const store = useAppStore();
  const [isDone, toggle] = useTick(row);
  const tap = useSteadyTap(() => {
    noteUse();
    toggle();
    if (!isDone && store.getState().prefs.tickSound) playTickSound();
  });
  const ground = isDone
    ? { backgroundColor: palette.tintSoft, borderColor: palette.accent }
    : {
        backgroundColor: facts.mayTick ? palette.raised : palette.card,
        borderColor: palette.border,
      };
  return (
    <MultiTouchable
      testID="child-row"
      role="checkbox"
      aria-label={spokenRow(facts, when)}
      aria-checked={isDone}
      disabled={!facts.mayTick}
      onPress={tap}
      style={[styles.card, ground, style]}
    >
      {children}
      {box && <TickBox checked={isDone} {...box} />}
    </MultiTouchable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.soft, borderWidth: 2 },
});
