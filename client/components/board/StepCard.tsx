import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { spokenRow } from "@/components/today/rowWords";
import type { ShownRow } from "@/components/today/useRow";
import { shadows } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import { playTickSound } from "@/src/services/tickSound";
import { noteUse } from "./idleness";
import { MultiTouchable } from "./MultiTouchable";
import { useSteadyTap } from "./useSteadyTap";

interface StepCardProps {
  facts: ShownRow;
  when: string;
  onToggle: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The checkbox under every shape that a child's step takes. */
export function StepCard({ facts, when, onToggle, style, children }: StepCardProps) {
  const palette = usePalette();
  const store = useAppStore();
  const tap = useSteadyTap(() => {
    noteUse();
    onToggle();
    if (!facts.isDone && store.getState().prefs.tickSound) playTickSound();
  });
  const ground = facts.isDone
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
      aria-checked={facts.isDone}
      disabled={!facts.mayTick}
      onPress={tap}
      style={[styles.card, ground, style]}
    >
      {children}
    </MultiTouchable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.soft, borderWidth: 2 },
});
