import {
  type Change,
  currentPlan,
  type FamilyData,
  type Goal,
  logOf,
  pick,
  type PlanEdit,
  restFieldsSchema,
  weekReviewId,
} from "@family-trail/core";
import * as z from "zod/mini";

/** One value that a change writes, in a place where the last write should win. */
export interface FieldWrite {
  /** The record that holds the field. */
  ownerId: string;
  name: string;
  value: unknown;
  read(data: FamilyData): unknown;
}

type Fields = Record<string, unknown>;

const eachOf = (
  ownerId: string,
  fields: object,
  recordIn: (data: FamilyData) => Fields | undefined,
) =>
  Object.entries(fields).map(([name, value]): FieldWrite => ({
    ownerId,
    name,
    value,
    read: (data) => recordIn(data) && (recordIn(data)?.[name] ?? null),
  }));

/** Turns are left out, since they also end with a rhythm that takes none. */
const settingsIn = ({ turns, ...settings }: PlanEdit = {}) => ({
  ...(turns && { ownerId: turns[0] }),
  ...settings,
});

const REST_FIELDS = z.keyof(restFieldsSchema).options;

/** Says what a change means without core's merging, which is what is being checked. */
export function fieldWritesOf(change: Change, senderId: string): FieldWrite[] {
  const one = (ownerId: string, name: string, value: unknown, read: FieldWrite["read"]) => [
    { ownerId, name, value, read },
  ];
  const ofGoal = (id: string, name: string, value: unknown, read: (goal: Goal) => unknown) =>
    one(id, name, value, ({ goals: { [id]: goal } }) => goal && read(goal));

  switch (change.type) {
    case "family.rename":
      return one("family", "name", change.name, (data) => data.family.name);
    case "member.add":
    case "member.edit":
    case "member.style":
      return eachOf(change.memberId, change.fields, (data) => data.members[change.memberId]);
    case "goal.add":
    case "goal.edit":
      return eachOf(change.goalId, change.fields, (data) => data.goals[change.goalId]);
    case "goal.archive":
      return ofGoal(
        change.goalId,
        "archived",
        change.archived,
        (g) => g.archiving.at(-1)?.archived,
      );
    case "goal.pause":
      return ofGoal(change.goalId, "pause", change.through, (g) => g.pausing?.at(-1)?.through);
    case "goal.finish":
      return ofGoal(change.goalId, "finish", change.finished, (g) => g.finishing?.at(-1)?.finished);
    case "goal.delete":
      return ofGoal(change.goalId, "deleted", change.deleted, (g) => !!g.deletedOn);
    case "treat.set": {
      const { goalId, place, treat } = change;
      return ofGoal(goalId, `treat ${place}`, treat, (g) => g.treats?.[place]?.treat);
    }
    case "step.add":
    case "step.edit": {
      const { stepId, fields, plan } = change;
      const planIn = ({ steps: { [stepId]: step } }: FamilyData) => step && currentPlan(step);
      return [
        ...eachOf(stepId, fields, (data) => data.steps[stepId]),
        ...eachOf(stepId, settingsIn(plan), planIn),
      ];
    }
    case "step.delete": {
      const read = ({ steps: { [change.stepId]: step } }: FamilyData) => step && !!step.deletedOn;
      return one(change.stepId, "deleted", change.deleted, read);
    }
    case "occurrence.skip":
    case "occurrence.hand":
    case "occurrence.move": {
      const { stepId, date } = change;
      const [name, value] =
        change.type === "occurrence.skip"
          ? (["skipped", change.skipped] as const)
          : change.type === "occurrence.hand"
            ? (["handedTo", change.toId] as const)
            : (["movedTo", change.to === date ? null : change.to] as const);
      const read = (data: FamilyData) => logOf(data, stepId).exceptionOn(date)?.[name];
      return one(stepId, `${name} ${date}`, value, read);
    }
    case "rest.set": {
      const read = ({ rests: { [change.restId]: rest } }: FamilyData) =>
        rest && pick(rest, REST_FIELDS);
      return one(change.restId, "rest", pick(change.fields, REST_FIELDS), read);
    }
    case "review.write": {
      const id = weekReviewId(change.weekStart, senderId);
      return one(id, "text", change.text, (data) => data.reviews[id]?.text);
    }
    default:
      return [];
  }
}
