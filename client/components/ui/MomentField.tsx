import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Field, useFieldBox, type FieldText } from "./Field";
import { IconButton } from "./IconButton";
import { MomentInput } from "./MomentInput";

type MomentFieldProps = FieldText & {
  /** "YYYY-MM-DD" for a date, "HH:mm" for a time. */
  value: string | null;
  placeholder?: string;
  /** The earliest and latest dates on offer. */
  min?: string;
  max?: string;
} & (
    | { clearable: true; onChange: (value: string | null) => void }
    | { clearable?: false; onChange: (value: string) => void }
  );

export function DateField(props: MomentFieldProps) {
  return <MomentField mode="date" {...props} />;
}

export function TimeField(props: MomentFieldProps) {
  return <MomentField mode="time" {...props} />;
}

function MomentField(props: MomentFieldProps & { mode: "date" | "time" }) {
  const { mode, label, hint, error, value, placeholder, min, max, onChange } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const box = useFieldBox(error);
  const clear = props.clearable ? () => props.onChange(null) : undefined;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box, styles.row]}>
        <MomentInput
          {...{ mode, label, value, min, max, onChange }}
          placeholder={
            placeholder ?? t(mode === "date" ? "common.chooseDate" : "common.chooseTime")
          }
          onClear={clear}
        />
        {clear && value !== null && (
          <IconButton
            icon="x"
            label={t("common.clear", { label })}
            color={palette.secondary}
            onPress={clear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: spacing.xs },
});
