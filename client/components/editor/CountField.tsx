import { LIMITS } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, TextField } from "@/components/ui";
import { fonts } from "@/constants/theme";

interface CountFieldProps {
  value: string;
  onChange: (count: string) => void;
  error?: string;
}

export function CountField({ value, onChange, error }: CountFieldProps) {
  const { t } = useTranslation();
  const count = parseInt(value, 10) || 0;
  const nudge = (by: number) =>
    onChange(String(Math.max(1, Math.min(count + by, LIMITS.targetCount))));
  return (
    <TextField
      label={t("editor.step.targetCount")}
      hint={t("editor.step.targetCountHint")}
      error={error}
      value={value}
      onChangeText={onChange}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.count}
      start={
        <IconButton
          icon="minus"
          variant="tinted"
          label={t("editor.step.fewer")}
          disabled={count <= 1}
          onPress={() => nudge(-1)}
        />
      }
      end={
        <IconButton
          icon="plus"
          variant="tinted"
          label={t("editor.step.more")}
          disabled={count >= LIMITS.targetCount}
          onPress={() => nudge(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { maxWidth: 110, fontFamily: fonts.bold, textAlign: "center" },
});
