import { momentOf } from "@family-trail/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { uses24HourClock } from "@/src/i18n/clockHabit";
import { formatDay, formatTime, timeAsDate } from "@/src/i18n/dates";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

export interface MomentInputProps {
  mode: "date" | "time";
  label: string;
  value: string | null;
  placeholder: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  onClear?: () => void;
}

const MODES = {
  date: {
    icon: "calendar",
    pattern: "yyyy-MM-dd",
    read: (day: string | null) => (day ? momentOf(day) : new Date()),
    show: (day: string) => formatDay(day, "full"),
  },
  time: {
    icon: "clock",
    pattern: "HH:mm",
    read: (time: string | null) => timeAsDate(time ?? "17:00"),
    show: formatTime,
  },
} as const;

/** Opens Android's own dialog, or iOS's picker in a sheet. */
export function MomentInput({
  mode,
  label,
  value,
  placeholder,
  min,
  max,
  onChange,
}: MomentInputProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [picking, setPicking] = useState<Date | null>(null);
  const { icon, pattern, read, show } = MODES[mode];
  const shown = value ? show(value) : placeholder;
  const range = {
    minimumDate: min ? momentOf(min) : undefined,
    maximumDate: max ? momentOf(max) : undefined,
  };

  function choose(date: Date) {
    setPicking(null);
    onChange(format(date, pattern));
  }

  function open() {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return setPicking(read(value));
    DateTimePickerAndroid.open({
      ...range,
      mode,
      value: read(value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t("common.labelled", { label, value: shown })}
        onPress={open}
        style={styles.input}
      >
        <Icon name={icon} size={18} color={palette.secondary} />
        <AppText tone={value ? "text" : "secondary"} style={styles.text}>
          {shown}
        </AppText>
      </Touchable>
      {picking && (
        <Sheet
          visible
          title={label}
          onClose={() => setPicking(null)}
          footer={<Button label={t("common.done")} onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            {...range}
            testID="moment-picker"
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={picking}
            accentColor={palette.accent}
            onValueChange={(_event, date) => setPicking(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  text: { flex: 1 },
  picker: { alignSelf: "center" },
});
