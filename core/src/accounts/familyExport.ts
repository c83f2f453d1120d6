import { groupBy, oldestFirst } from "../collections";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { allCheers, allTicks } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { planOf } from "../rules/plans";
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
      .flatMap((month) => log.month(month).exceptions())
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
