import type * as z from "zod";
import { groupBy, oldestFirst } from "../collections";
import { logOf } from "../history/stepLog";
import { emptyFamilyData, type FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { allCheers, allTicks } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { currentPlan } from "../rules/plans";
import { goalProgress } from "../rules/progress";
import { type FamilyExport, familyExportSchema } from "./exportWire";
import type { ConsentRecord, JoinCode } from "./familyWire";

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
      ...currentPlan(step),
      order,
      deletedAt: deletedAtOf(step),
      planVersions: step.plans.map(({ from, plan }) => ({ from, ...plan })),
    }));
  });
}

/** The lists that grow with the years, each made from one step's history. */
const HISTORY_LISTS = {
  completions: (data: FamilyData) =>
    allTicks(data).map(({ stepId, memberId, date, completedAt, byMemberId }) => ({
      id: completionIdOf(stepId, memberId, date),
      stepId,
      memberId,
      occurrenceDate: date,
      completedAt: iso(completedAt),
      byMemberId,
    })),
  cheers: (data: FamilyData) =>
    allCheers(data).map(({ stepId, date, fromId, toId, emoji, createdAt }) => {
      const completionId = completionIdOf(stepId, toId, date);
      const id = `${completionId}:${fromId}`;
      const familyId = data.family.id;
      return { id, familyId, fromId, toId, completionId, emoji, createdAt: iso(createdAt) };
    }),
  occurrenceChanges: (data: FamilyData) =>
    Object.keys(data.history).flatMap((stepId) => {
      const log = logOf(data, stepId);
      return log.months
        .flatMap((month) => log.month(month).exceptions())
        .filter(({ skipped, handedTo }) => skipped || handedTo)
        .map(({ date, skipped, handedTo }) => ({ stepId, date, skipped, handedTo }));
    }),
} satisfies { [List in keyof FamilyExport]?: (data: FamilyData) => FamilyExport[List] };

const recordsSchema = familyExportSchema.omit({
  completions: true,
  cheers: true,
  occurrenceChanges: true,
});

function exportRecords(data: FamilyData, accounts: AccountRecords, now: number) {
  const familyId = data.family.id;
  const photos = Object.entries(data.photos).filter(([, { jpeg }]) => jpeg);
  // Parsing drops the fields that serve only merging.
  return recordsSchema.parse({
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
    weekReviews: Object.values(data.reviews).map((review) => ({
      ...review,
      familyId,
      updatedAt: iso(review.updatedAt),
    })),
    restDays: Object.values(data.rests).filter((rest) => !rest.cancelled),
  } satisfies z.input<typeof recordsSchema>);
}

/**
 * Everything that is kept about a family, deleted and removed records included, as the JSON of a
 * `FamilyExport`. It comes in pieces, so that years of history are never in memory at once.
 */
export function* exportJsonOf(data: FamilyData, accounts: AccountRecords, now: number) {
  yield JSON.stringify(exportRecords(data, accounts, now)).slice(0, -1);
  for (const [name, rowsOf] of Object.entries(HISTORY_LISTS)) {
    yield `,"${name}":[`;
    let comma = "";
    for (const [stepId, pages] of Object.entries(data.history)) {
      // A copy, because rules keep what they have decoded for as long as the pages live.
      const rows = rowsOf({ ...emptyFamilyData(data.family), history: { [stepId]: { ...pages } } });
      if (rows.length === 0) continue;
      yield comma + JSON.stringify(rows).slice(1, -1);
      comma = ",";
    }
    yield "]";
  }
  yield "}";
}
