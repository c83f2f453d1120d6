import type { Cheer, Tick } from "../history/page";
import { logOf, type StepLog } from "../history/stepLog";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Day } from "../model/values";
import { monthOf } from "./days";
import { listedSteps } from "./goals";
import { isPresent } from "./members";

/** What a tick and its cheers are keyed by. A `Tick` is one. */
export interface CompletionKey {
  stepId: string;
  memberId: string;
  date: Day;
}

const isCompleted = (log: StepLog, memberId: string, date: Day) =>
  log.ticksOn(date).some((tick) => tick.memberId === memberId);

/** A completion's cheers. They hide while it is unticked. */
export function cheersOn(data: FamilyData, { stepId, memberId, date }: CompletionKey): Cheer[] {
  const log = logOf(data, stepId);
  if (!isCompleted(log, memberId, date)) return [];
  return log
    .page(monthOf(date))
    .cheers.filter((c) => c.date === date && c.toId === memberId && isPresent(data, c.fromId));
}

const shownCheers = memoByIdentity((log: StepLog) =>
  log.cheers().filter((cheer) => isCompleted(log, cheer.toId, cheer.date)),
);

/** The cheers shown on one step's completions. */
export const cheersOfStep = (data: FamilyData, stepId: string): Cheer[] =>
  shownCheers(logOf(data, stepId)).filter((cheer) => isPresent(data, cheer.fromId));

/** A member's inbox, newest first. */
export const cheersFor = (data: FamilyData, memberId: string): Cheer[] =>
  listedSteps(data)
    .flatMap((step) => cheersOfStep(data, step.id).filter((cheer) => cheer.toId === memberId))
    .sort((a, b) => b.createdAt - a.createdAt);

const completionsIn = memoByIdentity((log: StepLog) => {
  const seen = new Set<string>();
  return log
    .ticks()
    .filter(({ memberId, date }) => !seen.has(memberId + date) && seen.add(memberId + date));
});

/** Every completion, one per step, member and date. It decodes all history: for export and review. */
export const allTicks = (data: FamilyData): Tick[] =>
  Object.keys(data.history).flatMap((stepId) => completionsIn(logOf(data, stepId)));

/** Every cheer, hidden ones too. */
export const allCheers = (data: FamilyData): Cheer[] =>
  Object.keys(data.history).flatMap((stepId) => logOf(data, stepId).cheers());
