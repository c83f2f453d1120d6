import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceCard, Field } from "@/components/ui";
import { spacing } from "@/constants/theme";

const CHILD_BANDS = ["Kid", "Teen"] as const;

interface AgeBandPickerProps {
  value: string;
  onChange: (ageBand: (typeof CHILD_BANDS)[number]) => void;
  /** A teen with a sign-in cannot become a Kid. */
  hasSignIn?: boolean;
}

export function AgeBandPicker({ value, onChange, hasSignIn }: AgeBandPickerProps) {
  const { t } = useTranslation();
  const label = t("family.editor.age");
  return (
    <Field label={label} hint={hasSignIn ? t("family.editor.unlinkFirst") : undefined}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {CHILD_BANDS.map((band) => (
          <ChoiceCard
            key={band}
            title={t(`family.bands.${band}`)}
            detail={t(`family.editor.bandDetails.${band}`)}
            selected={value === band}
            disabled={hasSignIn && band === "Kid"}
            onPress={() => onChange(band)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
