import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TickBox, Touchable } from "@/components/ui";
import { shadows } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import type { RowFacts } from "./useRowFacts";
import { useRowTick } from "./useRowTick";
import type { Row } from "./useTick";

interface TickTargetProps {
  row: Row;
  facts: RowFacts;
  label: string;
  style: StyleProp<ViewStyle>;
  boxStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const TICK_SIZE = 30;

/** A row's card and tick box: all that has to be drawn again before a tap is seen. */
export function TickTarget({ row, facts, label, style, boxStyle, children }: TickTargetProps) {
  const palette = usePalette();
  const [checked, tap] = useRowTick(row);
  const ground = checked
    ? { backgroundColor: palette.tintSoft, borderColor: palette.tintBorder }
    : { backgroundColor: palette.raised, borderColor: palette.border };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={!facts.mayTick}
      onPress={tap}
      style={[styles.card, ground, style]}
    >
      {children}
      <TickBox
        checked={checked}
        size={TICK_SIZE}
        style={[boxStyle, !facts.mayTick && styles.off]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.soft, borderWidth: 1 },
  off: { opacity: 0.35 },
});
