import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, TextField } from "@/components/ui";
import { fonts } from "@/constants/theme";

interface NumberFieldProps {
  label: string;
  hint?: string;
  error?: string;
  value: number;
  /** The buttons stop at these; a typed number is for the form to check. */
  min?: number;
  max: number;
  /** Gets 0 for text that is no whole number. */
  onChange: (value: number) => void;
}

const numberIn = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : 0);

export function NumberField({ value, min = 1, max, onChange, ...text }: NumberFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const nudge = (by: number) => onChange(Math.max(min, Math.min(value + by, max)));
  return (
    <TextField
      {...text}
      value={numberIn(typed) === value ? typed : String(value)}
      onChangeText={(digits) => {
        setTyped(digits);
        onChange(numberIn(digits));
      }}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.number}
      start={
        <IconButton
          icon="minus"
          variant="tinted"
          label={t("editor.fewer")}
          disabled={value <= min}
          onPress={() => nudge(-1)}
        />
      }
      end={
        <IconButton
          icon="plus"
          variant="tinted"
          label={t("editor.more")}
          disabled={value >= max}
          onPress={() => nudge(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { maxWidth: 110, fontFamily: fonts.bold, textAlign: "center" },
});
