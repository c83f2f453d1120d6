import { laterDay, LIMITS, shiftDay } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, DateField, Field, SwitchRow, TextField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useTextScale } from "@/hooks/useTextScale";
import { rangeWords, type RestDays } from "./restWords";

interface RestFormProps {
  value: RestDays;
  errors: Record<string, string>;
  /** The child who rests, if it is one. */
  childName?: string;
  onChange: (value: RestDays) => void;
}

const LENGTHS = [
  { name: "oneDay", days: 1 },
  { name: "threeDays", days: 3 },
  { name: "week", days: 7 },
] as const;

const REASONS = ["ill", "holiday", "otherHome"] as const;

const INTERVALS = Array.from({ length: LIMITS.everyWeeks }, (_, index) => index + 1);

/** Alternate weeks or weekends are what most families with two homes keep. */
const USUAL_INTERVAL = 2;

export function RestForm({ value, errors, childName, onChange }: RestFormProps) {
  const { t } = useTranslation();
  const half = [styles.half, { flexBasis: 150 * useTextScale() }];
  const { from, to, label, repeatWeeks, until, withGoals } = value;
  const set = (edit: Partial<RestDays>) => onChange({ ...value, ...edit });
  const period = 7 * (repeatWeeks ?? 0);
  const next =
    errors.from || errors.to ? null : { from: shiftDay(from, period), to: shiftDay(to, period) };

  return (
    <View style={styles.form}>
      <View style={styles.wrap}>
        <View style={half}>
          <DateField
            label={t("today.rest.from")}
            value={from}
            error={errors.from}
            onChange={(first) => set({ from: first, to: laterDay(first, to) })}
          />
        </View>
        <View style={half}>
          <DateField
            label={t("today.rest.to")}
            value={to}
            error={errors.to}
            onChange={(last) => set({ to: last })}
          />
        </View>
      </View>
      {!errors.from && (
        <View role="radiogroup" aria-label={t("today.rest.length")} style={styles.wrap}>
          {LENGTHS.map(({ name, days }) => (
            <Chip
              key={name}
              label={t(`today.rest.${name}`)}
              selected={to === shiftDay(from, days - 1)}
              onPress={() => set({ to: shiftDay(from, days - 1) })}
            />
          ))}
        </View>
      )}
      <SwitchRow
        label={t("today.rest.repeats")}
        detail={t("today.rest.repeatsDetail")}
        value={!!repeatWeeks}
        onChange={(repeats) => set({ repeatWeeks: repeats ? USUAL_INTERVAL : null, until: null })}
      />
      {!!repeatWeeks && (
        <>
          <Field
            label={t("today.rest.interval")}
            hint={next ? t("today.rest.nextTime", { range: rangeWords(next) }) : undefined}
            error={errors.repeatWeeks}
          >
            <View role="radiogroup" aria-label={t("today.rest.interval")} style={styles.wrap}>
              {INTERVALS.map((count) => (
                <Chip
                  key={count}
                  label={String(count)}
                  aria-label={t("today.rest.everyWeeks", { count })}
                  selected={count === repeatWeeks}
                  onPress={() => set({ repeatWeeks: count })}
                  style={styles.quarter}
                />
              ))}
            </View>
          </Field>
          <DateField
            clearable
            label={t("today.rest.until")}
            value={until ?? null}
            error={errors.until}
            onChange={(last) => set({ until: last })}
          />
        </>
      )}
      {!!childName && (
        <SwitchRow
          label={t("today.rest.withGoals")}
          detail={t("today.rest.withGoalsDetail", { name: childName })}
          value={!!withGoals}
          onChange={(along) => set({ withGoals: along })}
        />
      )}
      <TextField
        label={t("today.rest.label")}
        value={label ?? ""}
        error={errors.label}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={(text) => set({ label: text })}
      />
      <View style={styles.wrap}>
        {REASONS.map((reason) => t(`today.rest.reasons.${reason}`)).map((words) => (
          <Chip key={words} label={words} onPress={() => set({ label: words })} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.xs },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  half: { flexGrow: 1, flexShrink: 1 },
  quarter: { flexGrow: 1, minWidth: "20%" },
});
