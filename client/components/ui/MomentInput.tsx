import { dayOf, momentOf } from "@family-trail/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { uses24HourClock } from "@/src/i18n/region";
import { formatDay, formatTime } from "@/src/i18n/dates";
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
    timeZoneName: undefined,
    write: dayOf,
    read: (day: string | null) => (day ? momentOf(day) : new Date()),
    show: (day: string) => formatDay(day, "full"),
  },
  time: {
    icon: "clock",
    // Hermes and the system can disagree on a zone's offset on a past date. They agree on UTC's.
    timeZoneName: "UTC",
    write: (picked: Date) => picked.toISOString().slice(11, 16),
    read: (time: string | null) => new Date(`2024-01-01T${time ?? "17:00"}:00Z`),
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
  const { icon, timeZoneName, write, read, show } = MODES[mode];
  const shown = value ? show(value) : placeholder;
  const settings = {
    timeZoneName,
    minimumDate: min ? momentOf(min) : undefined,
    maximumDate: max ? momentOf(max) : undefined,
  };

  function choose(date: Date) {
    setPicking(null);
    onChange(write(date));
  }

  function open() {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return setPicking(read(value));
    DateTimePickerAndroid.open({
      ...settings,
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
            {...settings}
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
