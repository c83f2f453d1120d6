import { type Change, type FamilyData, type Goal, readChange, type Step } from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";

/** The words that were typed into a change, so that they can be read and copied after a refusal. */
export function typedTextOf(change: Change): string {
  if (change.type === "review.write") return change.text;
  if (change.type === "family.rename") return change.name;
  if (change.type === "treat.set") return change.treat?.title ?? "";
  if (!("fields" in change)) return "";
  const { title, displayName, notes, label }: Record<string, unknown> = change.fields;
  const name = change.type.endsWith(".add") ? null : (title ?? displayName);
  return [name, notes, label].filter(Boolean).join("\n");
}

function subjectOf(change: Change, data: FamilyData): string | undefined {
  if (change.type === "member.add") return change.fields.displayName;
  if (change.type === "goal.add" || change.type === "step.add") return change.fields.title;
  if (change.type === "rest.set") return data.members[change.fields.memberId]?.displayName;
  if (change.type === "review.write") return formatDay(change.weekStart, "dayMonth");
  if (change.type === "family.rename") return data.family.name;
  if ("stepId" in change) return data.steps[change.stepId]?.title;
  if ("goalId" in change) return data.goals[change.goalId]?.title;
  return "memberId" in change ? data.members[change.memberId]?.displayName : undefined;
}

function actionOf(change: Change) {
  const bringsBack =
    ("deleted" in change && !change.deleted) ||
    ("archived" in change && !change.archived) ||
    ("skipped" in change && !change.skipped);
  if (bringsBack) return "bringBack";
  if (change.type === "goal.pause" && !change.through) return "endPause";
  if (change.type === "goal.finish" && !change.finished) return "reopen";
  if (change.type === "treat.set" && !change.treat) return "removeTreat";
  if (change.type === "rest.set" && change.fields.cancelled) return "removeRest";
  return change.type;
}

/** What a change does, and to what. */
export function describeChange(change: Change, data: FamilyData): string {
  if (!readChange(change).ok) return t("sync.changes.unknown");
  const action = t(`sync.changes.${actionOf(change)}`);
  const subject = subjectOf(change, data);
  return subject ? t("sync.changeOf", { action, subject }) : action;
}

/** The day that a change is about, and for a tick whose it is. */
export function describeDay(change: Change, data: FamilyData): string {
  const day = formatDay("date" in change ? change.date : change.day, "long");
  const name = change.type === "tick.set" && data.members[change.memberId]?.displayName;
  return name ? t("sync.unsent.forMember", { name, day }) : day;
}

/** The deleted goal or step that a change was work on. */
export function deletedSubjectOf(change: Change, data: FamilyData): Goal | Step | undefined {
  const step = "stepId" in change ? data.steps[change.stepId] : undefined;
  const goal = data.goals["goalId" in change ? change.goalId : (step?.goalId ?? "")];
  return [goal, step].find((record) => record?.deletedOn);
}
