import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TickBox, Touchable } from "@/components/ui";
import { shadows } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import type { RowFacts } from "./useRowFacts";
import { useShownTick } from "./useShownTick";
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
  const [checked, tap] = useShownTick(row, facts.doneOn !== null);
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
      <View style={[boxStyle, !facts.mayTick && styles.off]}>
        <TickBox checked={checked} size={TICK_SIZE} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.soft, borderWidth: 1 },
  off: { opacity: 0.35 },
});
