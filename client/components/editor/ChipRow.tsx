import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui";

interface ChipRowProps<Value> {
  /** For screen readers. The field around it shows its own. */
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  isLocked?: (option: Value) => boolean;
  /** More chips, which flow on after these. */
  children?: ReactNode;
}

/** Chooses one of a few, with chips that share the width. */
export function ChipRow<Value extends string | number>(props: ChipRowProps<Value>) {
  const { label, options, nameOf, value, onChange, isLocked, children } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option}
          label={nameOf(option)}
          icon={isLocked?.(option) ? "lock" : undefined}
          selected={option === value}
          disabled={isLocked?.(option)}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});
