import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldText & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <FieldError text={error} />
      ) : (
        !!hint && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function FieldError({ text }: { text: string }) {
  const palette = usePalette();
  useAnnouncement(text);
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="info" size={16} color={palette.danger} />
      <AppText variant="label" tone="danger" style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

/** iOS has no live regions, so there new text is spoken by hand. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (Platform.OS === "ios" && text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** The box shared by text, date and time fields. */
export function useFieldBox(error: string | undefined, focused = false) {
  const palette = usePalette();
  const edge = focused ? palette.accent : palette.outline;
  return {
    ...styles.box,
    backgroundColor: palette.raised,
    borderColor: error ? palette.danger : edge,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: sizes.control, borderWidth: 1, borderRadius: radii.sm },
  error: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  errorText: { flex: 1 },
});
