import type { Change, FamilyData } from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";

/** The words that were typed into a change, so that they can be read and copied after a refusal. */
export function typedTextOf(change: Change): string {
  if (change.type === "review.write") return change.text;
  if (change.type === "family.rename") return change.name;
  if (!("fields" in change)) return "";
  const { title, displayName, notes }: Record<string, unknown> = change.fields;
  const name = change.type.endsWith(".add") ? null : (title ?? displayName);
  return [name, notes].filter(Boolean).join("\n");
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

/** What a change does, and to what. */
export function describeChange(change: Change, data: FamilyData): string {
  const isUndoing =
    ("deleted" in change && !change.deleted) ||
    ("archived" in change && !change.archived) ||
    ("skipped" in change && !change.skipped);
  const action = isUndoing ? t("sync.changes.bringBack") : t(`sync.changes.${change.type}`);
  const subject = subjectOf(change, data);
  return subject ? t("sync.changeOf", { action, subject }) : action;
}
