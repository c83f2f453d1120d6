import { type Change, type FamilyData, logOf, currentPlan, weekReviewId } from "@family-trail/core";

/** One value that a change writes, in a place where the last write should win. */
export interface FieldWrite {
  /** The record that holds the field. */
  ownerId: string;
  name: string;
  value: unknown;
  read(data: FamilyData): unknown;
}

type Records = Record<string, Record<string, unknown>>;

const plainFields = (ownerId: string, fields: object, table: (data: FamilyData) => Records) =>
  Object.entries(fields).map(([name, value]): FieldWrite => ({
    ownerId,
    name,
    value,
    read: (data) => table(data)[ownerId]?.[name],
  }));

/** Says what a change means without core's merging, which is what is being checked. */
export function fieldWritesOf(change: Change, senderId: string): FieldWrite[] {
  const one = (ownerId: string, name: string, value: unknown, read: FieldWrite["read"]) => [
    { ownerId, name, value, read },
  ];
  switch (change.type) {
    case "family.rename":
      return one("family", "name", change.name, (data) => data.family.name);
    case "member.add":
    case "member.edit":
      return plainFields(change.memberId, change.fields, (data) => data.members);
    case "goal.add":
    case "goal.edit":
      return plainFields(change.goalId, change.fields, (data) => data.goals);
    case "goal.archive": {
      const read = (data: FamilyData) => data.goals[change.goalId]?.archiving.at(-1)?.archived;
      return one(change.goalId, "archived", change.archived, read);
    }
    case "step.add":
    case "step.edit": {
      const { stepId, fields, plan } = change;
      const read = ({ steps: { [stepId]: step } }: FamilyData) =>
        step && currentPlan(step).targetCount;
      const planWrite = plan ? one(stepId, "plan", plan.targetCount, read) : [];
      return [...plainFields(stepId, fields, (data) => data.steps), ...planWrite];
    }
    case "step.delete": {
      const read = (data: FamilyData) => !!data.steps[change.stepId]?.deletedOn;
      return one(change.stepId, "deleted", change.deleted, read);
    }
    case "occurrence.skip":
    case "occurrence.hand": {
      const { stepId, date } = change;
      const exception = (data: FamilyData) => logOf(data, stepId).exceptionOn(date);
      return change.type === "occurrence.skip"
        ? one(stepId, `skip ${date}`, change.skipped, (data) => exception(data)?.skipped)
        : one(stepId, `hand ${date}`, change.toId, (data) => exception(data)?.handedTo);
    }
    case "rest.set":
      return plainFields(change.restId, change.fields, (data) => data.rests);
    case "review.write": {
      const id = weekReviewId(change.weekStart, senderId);
      return one(id, "text", change.text, (data) => data.reviews[id]?.text);
    }
    default:
      return [];
  }
}
