import * as z from "zod";
import { groupBy, oldestFirst } from "../collections";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import { RECURRENCES, type Step } from "../model/records";
import { CATEGORIES, type Day } from "../model/values";
import { allCheers, allTicks } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { planOf } from "../rules/plans";
import { goalProgress } from "../rules/progress";
import {
  consentRecordSchema,
  joinCodeSchema,
  type ConsentRecord,
  type JoinCode,
} from "./familyWire";

const text = z.string();
const day = z.iso.date();
const instant = z.iso.datetime();
const list = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object(shape));

const planShape = {
  ownerId: text,
  recurrence: z.enum(RECURRENCES),
  weekdays: z.array(z.int()),
  targetCount: z.int(),
  keepGoing: z.boolean(),
  firstDay: day,
};

export const familyExportSchema = z.object({
  format: z.literal("family-trail-export"),
  version: z.literal(1),
  exportedAt: instant,
  family: z.object({
    id: text,
    name: text,
    organizerId: text,
    createdAt: instant,
    consentId: text.nullable(),
  }),
  members: list({
    id: text,
    familyId: text,
    displayName: text,
    role: z.enum(["organizer", "guardian", "child"]),
    ageBand: z.enum(["Kid", "Teen", "Adult"]),
    authUid: text.nullable(),
    avatarPath: text.nullable(),
    color: text,
    removedAt: instant.nullable(),
  }),
  /** Each picture as a data address, under the member's `avatarPath`. */
  avatars: z.record(text, text),
  consentRecords: list({ ...consentRecordSchema.shape, grantedAt: instant }),
  joinCodes: list({ ...joinCodeSchema.shape, expiresAt: instant, usedAt: instant.nullable() }),
  goals: list({
    id: text,
    familyId: text,
    childId: text,
    title: text,
    category: z.enum(CATEGORIES).nullable(),
    templateId: text.nullable(),
    targetDate: day.nullable(),
    notes: text.nullable(),
    status: z.enum(["active", "completed", "archived"]),
    createdAt: instant,
    deletedAt: instant.nullable(),
  }),
  steps: list({
    id: text,
    goalId: text,
    title: text,
    picture: text,
    ...planShape,
    dueDate: day.nullable(),
    timeOfDay: text.nullable(),
    reminder: z.boolean(),
    milestone: z.boolean(),
    order: z.int(),
    deletedAt: instant.nullable(),
    planVersions: list({ from: day, ...planShape }),
  }),
  completions: list({
    id: text,
    stepId: text,
    memberId: text,
    occurrenceDate: day,
    completedAt: instant,
    byMemberId: text,
  }),
  cheers: list({
    id: text,
    familyId: text,
    fromId: text,
    toId: text,
    completionId: text,
    emoji: text,
    createdAt: instant,
  }),
  weekReviews: list({
    id: text,
    familyId: text,
    weekStart: day,
    text,
    authorId: text,
    updatedAt: instant,
  }),
  restDays: list({ id: text, memberId: text, from: day, to: day }),
  occurrenceChanges: list({
    stepId: text,
    date: day,
    skipped: z.boolean(),
    handedTo: text.nullable(),
  }),
});
export type FamilyExport = z.infer<typeof familyExportSchema>;

/** What only the server knows of a family. */
export interface AccountRecords {
  authUids: Record<string, string>;
  consentRecords: ConsentRecord[];
  joinCodes: JoinCode[];
}

const iso = (time: number) => new Date(time).toISOString();
const isoOrNull = (time: number | null) => (time === null ? null : iso(time));
const avatarPathOf = (memberId: string) => `avatars/${memberId}.jpg`;
const completionIdOf = (stepId: string, memberId: string, date: Day) =>
  `${stepId}:${memberId}:${date}`;

function deletedAtOf({ deletedOn, stamps }: Pick<Step, "deletedOn" | "stamps">): string | null {
  return deletedOn && iso(stamps.deletedOn ?? Date.parse(deletedOn));
}

function exportSteps(data: FamilyData): FamilyExport["steps"] {
  const stepsByGoal = groupBy(Object.values(data.steps).sort(oldestFirst), (step) => step.goalId);
  return [...stepsByGoal].flatMap(([goalId, steps]) => {
    const shown = data.goals[goalId] ? stepsOf(data, goalId) : [];
    return [...new Set([...shown, ...steps])].map((step, order) => ({
      ...step,
      ...planOf(step),
      order,
      deletedAt: deletedAtOf(step),
      planVersions: step.plans.map(({ from, plan }) => ({ from, ...plan })),
    }));
  });
}

function exportOccurrenceChanges(data: FamilyData): FamilyExport["occurrenceChanges"] {
  return Object.keys(data.history).flatMap((stepId) => {
    const log = logOf(data, stepId);
    return log.months
      .flatMap((month) => log.page(month).exceptions)
      .filter(({ skipped, handedTo }) => skipped || handedTo)
      .map((exception) => ({ stepId, ...exception }));
  });
}

/** Everything that is kept about a family, deleted and removed records included. */
export function exportOf(data: FamilyData, accounts: AccountRecords, now: number): FamilyExport {
  const familyId = data.family.id;
  const photos = Object.entries(data.photos).filter(([, { jpeg }]) => jpeg);
  // Parsing drops the fields that serve only merging.
  return familyExportSchema.parse({
    format: "family-trail-export",
    version: 1,
    exportedAt: iso(now),
    family: { ...data.family, createdAt: iso(data.family.createdAt) },
    members: Object.values(data.members).map((member) => ({
      ...member,
      familyId,
      authUid: accounts.authUids[member.id] ?? null,
      avatarPath: data.photos[member.id]?.jpeg ? avatarPathOf(member.id) : null,
      removedAt: isoOrNull(member.removedAt),
    })),
    avatars: Object.fromEntries(
      photos.map(([id, { jpeg }]) => [avatarPathOf(id), `data:image/jpeg;base64,${jpeg}`]),
    ),
    consentRecords: accounts.consentRecords.map((record) => ({
      ...record,
      grantedAt: iso(record.grantedAt),
    })),
    joinCodes: accounts.joinCodes.map((code) => ({
      ...code,
      expiresAt: iso(code.expiresAt),
      usedAt: isoOrNull(code.usedAt),
    })),
    goals: Object.values(data.goals).map((goal) => ({
      ...goal,
      familyId,
      status: goalProgress(data, goal.id).status,
      createdAt: iso(goal.createdAt),
      deletedAt: deletedAtOf(goal),
    })),
    steps: exportSteps(data),
    completions: allTicks(data).map((tick) => ({
      ...tick,
      id: completionIdOf(tick.stepId, tick.memberId, tick.date),
      occurrenceDate: tick.date,
      completedAt: iso(tick.completedAt),
    })),
    cheers: allCheers(data).map((cheer) => {
      const completionId = completionIdOf(cheer.stepId, cheer.toId, cheer.date);
      const id = `${completionId}:${cheer.fromId}`;
      return { ...cheer, id, familyId, completionId, createdAt: iso(cheer.createdAt) };
    }),
    weekReviews: Object.values(data.reviews).map((review) => ({
      ...review,
      familyId,
      updatedAt: iso(review.updatedAt),
    })),
    restDays: Object.values(data.rests).filter((rest) => !rest.cancelled),
    occurrenceChanges: exportOccurrenceChanges(data),
  } satisfies FamilyExport);
}
