import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { fonts, radii, spacing, typeScale } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { enlarge } from "./AppText";
import { Field, useFieldBox, type FieldText } from "./Field";

interface TextFieldProps extends FieldText, TextInputProps {
  /** Controls beside the box, such as a picture button. */
  start?: ReactNode;
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  start,
  end,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(error, focused);
  const look = StyleSheet.flatten([styles.input, input.multiline && styles.multiline, style]);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        {start}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.secondary}
          selectionColor={palette.accent}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[box, { color: palette.text, outlineColor: box.borderColor }, look, enlarge(look)]}
        />
        {end}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 124, textAlignVertical: "top" },
});
