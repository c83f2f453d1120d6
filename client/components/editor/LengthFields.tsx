import { LIMITS, logOf, planSchema, reachableCount } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateField, Notice, SwitchRow } from "@/components/ui";
import { NumberField } from "./NumberField";
import { planFrom } from "./readStepValues";
import type { StepFormProps } from "./useStepContext";

/** For how long a recurring step runs: its count, and its first and last day. */
export function LengthFields({
  form,
  context,
  asksLastDay,
}: StepFormProps & { asksLastDay: boolean }) {
  const { t } = useTranslation();
  const { values, opened, set, errorOf, anchor } = form;
  const { data, saved, today } = context;
  const plan = planSchema.safeParse(planFrom(values)).data;
  const reachable = plan?.lastDay ? reachableCount(plan, today, saved && logOf(data, saved.id)) : 0;
  const opensEarlierDays = values.firstDay < today && values.firstDay < opened.firstDay;

  return (
    <>
      <View {...anchor("targetCount")}>
        <NumberField
          label={t("editor.step.targetCount")}
          hint={t("editor.step.targetCountHint")}
          max={LIMITS.targetCount}
          value={values.targetCount}
          error={errorOf("targetCount", values.targetCount > 0)}
          onChange={(count) => set("targetCount", count)}
        />
      </View>
      <SwitchRow
        label={t("editor.step.keepGoing")}
        detail={t(values.keepGoing ? "editor.step.keepGoingDetail" : "editor.step.stopsDetail")}
        value={values.keepGoing}
        onChange={(on) => set("keepGoing", on)}
      />
      <View {...anchor("firstDay")}>
        <DateField
          label={t("editor.step.firstDay")}
          hint={opensEarlierDays ? t("editor.step.earlierDays") : undefined}
          value={values.firstDay}
          error={errorOf("firstDay")}
          onChange={(day) => set("firstDay", day)}
        />
      </View>
      {asksLastDay && (
        <View {...anchor("lastDay")}>
          <DateField
            clearable
            label={t("editor.step.lastDay")}
            placeholder={t("editor.step.noLastDay")}
            value={values.lastDay}
            error={errorOf("lastDay", true)}
            onChange={(day) => set("lastDay", day)}
          />
        </View>
      )}
      {reachable > 0 && reachable < values.targetCount && (
        <Notice
          text={t("editor.step.outOfReach", { count: reachable, target: values.targetCount })}
          action={{
            label: t("editor.step.aimFor", { count: reachable }),
            onPress: () => set("targetCount", reachable),
          }}
        />
      )}
    </>
  );
}
