import { MEMBER_COLORS } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** In the order of `MEMBER_COLORS`. */
const NAMES = ["purple", "orange", "blue", "pink", "green", "gold", "indigo", "cyan"] as const;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t("family.editor.color");
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.colors}>
        {MEMBER_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`family.editor.colors.${NAMES[index] ?? NAMES[0]}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.color, { backgroundColor: color }]}
          >
            {color === value && <Icon name="check" color={palette.onMember} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Two rows of four, since eight do not fit a phone's width.
  colors: {
    width: 4 * (sizes.touch + spacing.md),
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
  },
  color: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
