import {
  currentPlan,
  hasSetDays,
  isDateLocked,
  isOnce,
  isOnceStep,
  logOf,
  membersOf,
  onceOccurrence,
  rhythmSettingsSchema,
} from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import * as z from "zod/mini";
import { DateField, TimeField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { LengthFields } from "./LengthFields";
import { LockedDate } from "./LockedDate";
import { OwnerPicker } from "./OwnerPicker";
import { planFrom } from "./readStepValues";
import { ReminderSwitch } from "./ReminderSwitch";
import { EVERYDAY_CHOICES } from "./rhythmChoices";
import { RhythmField } from "./RhythmField";
import { withOwner } from "./stepValues";
import { TurnsFields } from "./TurnsFields";
import type { StepContext, StepFormProps } from "./useStepContext";

const RHYTHM_SETTINGS = z.keyof(rhythmSettingsSchema).options;

/** Says so when a once step is not with its planned owner, or can no longer change hands. */
function ownerHint({ data, saved, today }: StepContext, ownerId: string): string | undefined {
  const row = saved && onceOccurrence(data, saved, today);
  if (!saved || !row) return undefined;
  if (row.tick) return t("editor.step.tickStays");
  const plannedId = currentPlan(saved).ownerId;
  const [name, from] = [ownerId, plannedId].map((id) => data.members[id]?.displayName);
  const isHanded = ownerId === row.ownerId && ownerId !== plannedId;
  return isHanded && from ? t("editor.step.handedOver", { name, from }) : undefined;
}

/** Who does a step and when. */
export function PlanFields({ form, context }: StepFormProps) {
  const { values, set, setValues, errorOf, anchor } = form;
  const { data, saved } = context;
  const plan = planFrom(values);
  const usesMore =
    !EVERYDAY_CHOICES.includes(values.rhythm.choice) || !!plan.turns || !!plan.lastDay;
  const [askedForMore, setAskedForMore] = useState(usesMore);
  const showsMore = askedForMore || usesMore;
  const isTicked = saved && logOf(data, saved.id).count > 0;
  const lock = isTicked ? (isOnceStep(saved) ? "staysOnce" : "staysRecurring") : null;

  const dueDate =
    saved && isDateLocked(data, saved) ? (
      <LockedDate day={saved.dueDate} />
    ) : (
      <View {...anchor("dueDate")}>
        <DateField
          clearable
          label={t("editor.step.dueDate")}
          placeholder={t("editor.step.noDueDate")}
          hint={values.dueDate ? undefined : t("editor.step.dueDateHint")}
          value={values.dueDate}
          error={errorOf("dueDate")}
          onChange={(day) => set("dueDate", day)}
        />
      </View>
    );

  return (
    <>
      <OwnerPicker
        label={t(plan.turns ? "editor.turns.first" : "editor.step.owner")}
        hint={ownerHint(context, values.ownerId)}
        members={membersOf(data)}
        value={values.ownerId}
        error={errorOf("ownerId")}
        onChange={(ownerId) => setValues(withOwner(values, ownerId))}
      />
      <View {...anchor(...RHYTHM_SETTINGS)} style={styles.fields}>
        <RhythmField
          value={values.rhythm}
          onChange={(rhythm) => set("rhythm", rhythm)}
          errorOf={errorOf}
          lock={lock}
          showsMore={showsMore}
          onToggleMore={usesMore ? undefined : () => setAskedForMore(!askedForMore)}
        />
      </View>
      {showsMore && <TurnsFields form={form} context={context} possible={hasSetDays(plan)} />}
      {isOnce(plan) && dueDate}
      <TimeField
        clearable
        label={t("editor.step.time")}
        placeholder={t("editor.step.noTime")}
        value={values.timeOfDay}
        error={errorOf("timeOfDay")}
        onChange={(time) => set("timeOfDay", time)}
      />
      <ReminderSwitch form={form} context={context} />
      {!isOnce(plan) && <LengthFields form={form} context={context} asksLastDay={showsMore} />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gutter },
});
