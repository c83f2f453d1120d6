import type { ConsentRecord, JoinCode } from "../accounts/familyWire";
import { groupBy, oldestFirst } from "../collections";
import { logOf } from "../history/stepLog";
import { emptyFamilyData, type FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import type { Day } from "../model/values";
import { allCheers, allTicks } from "../rules/completions";
import { stepsOf } from "../rules/goals";
import { currentPlan } from "../rules/plans";
import { goalProgress } from "../rules/progress";
import { EXPORT_FORMAT, EXPORT_VERSION, type FamilyExport } from "./exportWire";
import { iso, withTimesAsText } from "./times";

/** What only the server knows of a family. */
export interface AccountRecords {
  authUids: Record<string, string>;
  consentRecords: ConsentRecord[];
  joinCodes: JoinCode[];
}

export const NO_ACCOUNT_RECORDS: AccountRecords = {
  authUids: {},
  consentRecords: [],
  joinCodes: [],
};

const avatarPathOf = (memberId: string) => `avatars/${memberId}.jpg`;
const completionIdOf = (stepId: string, memberId: string, date: Day) =>
  `${stepId}:${memberId}:${date}`;

const deletedAtOf = ({ deletedOn, deleting }: Goal | Step) =>
  deletedOn ? deleting?.at(-1)?.at || Date.parse(deletedOn) : null;

function* stepRows(data: FamilyData) {
  const stepsByGoal = groupBy(Object.values(data.steps).sort(oldestFirst), (step) => step.goalId);
  for (const [goalId, steps] of stepsByGoal) {
    for (const [order, step] of [...new Set([...stepsOf(data, goalId), ...steps])].entries()) {
      const { plans, ...fields } = step;
      const planVersions = plans.map(({ plan, ...version }) => ({ ...version, ...plan }));
      yield { ...fields, ...currentPlan(step), order, deletedAt: deletedAtOf(step), planVersions };
    }
  }
}

function* goalRows(data: FamilyData) {
  for (const goal of Object.values(data.goals)) {
    const { status } = goalProgress(data, goal.id);
    yield { ...goal, familyId: data.family.id, status, deletedAt: deletedAtOf(goal) };
  }
}

function recordLists(data: FamilyData, { authUids, ...accountLists }: AccountRecords) {
  const familyId = data.family.id;
  const rests = (wanted: boolean) =>
    Object.values(data.rests).flatMap(({ cancelled, ...rest }) =>
      cancelled === wanted ? rest : [],
    );
  return {
    members: Object.values(data.members).map(
      ({ hasSignIn: _has, pinRequests: _ask, ...member }) => ({
        ...member,
        familyId,
        authUid: authUids[member.id] ?? null,
        avatarPath: data.photos[member.id]?.jpeg ? avatarPathOf(member.id) : null,
      }),
    ),
    ...accountLists,
    goals: goalRows(data),
    steps: stepRows(data),
    weekReviews: Object.values(data.reviews).map((review) => ({ ...review, familyId })),
    restDays: rests(false),
    cancelledRestDays: rests(true),
  } satisfies { [List in keyof FamilyExport]?: Iterable<object> };
}

/** The lists that grow with the years, each made from one step's history. */
const HISTORY_LISTS = {
  completions(data: FamilyData) {
    const taken = new Set<string>();
    return allTicks(data).map((tick) => {
      const { stepId, date, tag, memberId, byMemberId, tickedOn } = tick;
      // Only nameless ticks can share a step, a member and a date.
      const shared = completionIdOf(stepId, memberId, date);
      const id = taken.has(shared) ? `${shared}:${tag}` : shared;
      taken.add(shared);
      const completedAt = iso(tick.completedAt);
      return { id, stepId, tag, memberId, byMemberId, tickedOn, occurrenceDate: date, completedAt };
    });
  },
  cheers: (data: FamilyData) =>
    allCheers(data).map(({ stepId, date, fromId, toId, emoji, createdAt }) => {
      const completionId = completionIdOf(stepId, toId, date);
      const id = `${completionId}:${fromId}`;
      const familyId = data.family.id;
      return { id, familyId, fromId, toId, completionId, emoji, createdAt: iso(createdAt) };
    }),
  occurrenceChanges: (data: FamilyData) =>
    Object.keys(data.history).flatMap((stepId) =>
      logOf(data, stepId)
        .exceptions()
        .filter(({ skipped, handedTo, movedTo }) => skipped || handedTo || movedTo)
        .map(({ skippedAt, handedAt, movedAt, ...change }) => ({
          stepId,
          ...change,
          skippedAt: skippedAt ? iso(skippedAt) : null,
          handedAt: handedAt ? iso(handedAt) : null,
          movedAt: movedAt ? iso(movedAt) : null,
        })),
    ),
} satisfies { [List in keyof FamilyExport]?: (data: FamilyData) => FamilyExport[List] };

/** One piece for each source, and one line for each row. */
function* listJson<Source>(
  name: string,
  sources: Iterable<Source>,
  rowsOf: (source: Source) => object[],
) {
  yield `,\n"${name}":[`;
  let comma = "";
  for (const source of sources) {
    const lines = rowsOf(source).map((row) => `\n${JSON.stringify(row)}`);
    yield lines.length > 0 ? comma + lines.join() : "";
    if (lines.length > 0) comma = ",";
  }
  yield "]";
}

/**
 * Everything that is kept about a family, deleted and removed records included, as the JSON of a
 * `FamilyExport`. It comes in pieces, so that years of history are never in memory at once.
 */
export function* exportJsonOf(data: FamilyData, accounts: AccountRecords, now: number) {
  const avatars = Object.entries(data.photos).flatMap(([id, { jpeg }]) =>
    jpeg ? [[avatarPathOf(id), `data:image/jpeg;base64,${jpeg}`]] : [],
  );
  const head = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now,
    family: data.family,
  };
  yield JSON.stringify({ ...withTimesAsText(head), avatars: Object.fromEntries(avatars) }).slice(
    0,
    -1,
  );

  for (const [name, records] of Object.entries(recordLists(data, accounts))) {
    yield* listJson<object>(name, records, (record) => [withTimesAsText(record)]);
  }
  for (const [name, rowsOf] of Object.entries(HISTORY_LISTS)) {
    yield* listJson(name, Object.entries(data.history), ([stepId, months]) =>
      // A copy, because rules keep what they have decoded for as long as the months live.
      rowsOf({ ...emptyFamilyData(data.family), history: { [stepId]: { ...months } } }),
    );
  }
  yield "}\n";
}
