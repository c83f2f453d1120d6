import { distinctBy, isSameValue } from "../collections";
import { type Cheer, completionKey, type Tick } from "../history/packedMonth";
import { logOf, type StepLog } from "../history/stepLog";
import { memoByIdentity, memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { monthOf } from "./days";
import { isPresent } from "./members";
import { isOnceStep } from "./plans";

/** What a tick and its cheers are keyed by. A `Tick` is one. */
export interface CompletionKey {
  stepId: string;
  memberId: string;
  date: Day;
}

/** A once step has one completion for a member, whichever date its tick carries this time. */
function isDateless(data: FamilyData, stepId: string): boolean {
  const step = data.steps[stepId];
  return !!step && isOnceStep(step);
}

export function isCompleted(data: FamilyData, { stepId, memberId, date }: CompletionKey): boolean {
  const log = logOf(data, stepId);
  if (log.isTickedFor(memberId, date)) return true;
  return isDateless(data, stepId) && log.ticks().some((tick) => tick.memberId === memberId);
}

/** Cheers hide while their completion is unticked, and with a removed sender. */
export const isShownCheer = (data: FamilyData, { stepId, date, toId, fromId }: Cheer): boolean =>
  isPresent(data, fromId) && isCompleted(data, { stepId, memberId: toId, date });

/** A completion's cheers, hidden ones too. */
export function cheersSentTo(data: FamilyData, { stepId, memberId, date }: CompletionKey): Cheer[] {
  const log = logOf(data, stepId);
  const cheers = isDateless(data, stepId)
    ? log.cheers()
    : log
        .month(monthOf(date))
        .cheers()
        .filter((cheer) => cheer.date === date);
  return cheers.filter((cheer) => cheer.toId === memberId);
}

export const cheersOn = (data: FamilyData, completion: CompletionKey): Cheer[] =>
  cheersSentTo(data, completion).filter((cheer) => isShownCheer(data, cheer));

const shownCheers = memoBySources<StepLog, Cheer[]>();
const lastShown = new WeakMap<Step, Cheer[]>();

/** The cheers shown on one step's completions. A tick that changes none leaves them the same list. */
export function cheersOfStep(data: FamilyData, stepId: string): Cheer[] {
  const log = logOf(data, stepId);
  const step = data.steps[stepId];
  return shownCheers(log, [data.members, step], () => {
    const cheers = log.cheers().filter((cheer) => isShownCheer(data, cheer));
    const last = step && lastShown.get(step);
    if (last && isSameValue(last, cheers)) return last;
    if (step) lastShown.set(step, cheers);
    return cheers;
  });
}

const completionsIn = memoByIdentity((log: StepLog) => distinctBy(log.ticks(), completionKey));

/** Every completion, one per step, member and date. It decodes all history: for export. */
export const allTicks = (data: FamilyData): Tick[] =>
  Object.keys(data.history).flatMap((stepId) => completionsIn(logOf(data, stepId)));

/** Every cheer, hidden ones too. */
export const allCheers = (data: FamilyData): Cheer[] =>
  Object.keys(data.history).flatMap((stepId) => logOf(data, stepId).cheers());
