import type { Cheer } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import { memoBySources } from "../memo";
import type { FamilyData, StepHistory } from "../model/familyData";
import type { Member, Step } from "../model/records";
import type { Day } from "../model/values";
import { cheersOfStep, isShownCheer } from "./completions";
import { momentOf, monthOf, shiftDay } from "./days";
import { listedSteps } from "./goals";
import { isOnceStep } from "./plans";
import { remindableMembers } from "./reminders";

/** A cheer counts as new for this long, so a new phone does not open on years of unread ones. */
const NEW_FOR_DAYS = 14;

export const cheerKey = (cheer: Pick<Cheer, "stepId" | "date" | "toId" | "fromId">): string =>
  [cheer.stepId, cheer.date, cheer.toId, cheer.fromId].join(":");

const newestFirst = (a: Cheer, b: Cheer) => b.createdAt - a.createdAt;

const readableBy = (data: FamilyData, reader: Member) =>
  new Set(remindableMembers(data, reader).map((member) => member.id));

const inboxes = memoBySources<Step[], Cheer[]>();

/** The reader's cheers and, for an adult, those of children without a sign-in. Newest first. */
export function inboxOf(data: FamilyData, reader: Member): Cheer[] {
  const steps = listedSteps(data);
  const bySteps = steps.map((step) => cheersOfStep(data, step.id));
  return inboxes(steps, [reader, ...bySteps], () => {
    const recipients = readableBy(data, reader);
    return bySteps
      .flatMap((cheers) => cheers.filter((cheer) => recipients.has(cheer.toId)))
      .sort((a, b) => b.createdAt - a.createdAt);
  });
}

const newsOfSteps = memoBySources<StepHistory, Cheer[]>();

/**
 * The inbox's recent cheers, newest first. The badge asks at launch and after every tick, so this
 * reads recent months only, and again only those of a step whose history has changed.
 */
export function recentCheers(
  data: FamilyData,
  reader: Member,
  today: Day,
  days = NEW_FOR_DAYS,
): Cheer[] {
  const recipients = readableBy(data, reader);
  const firstDay = shiftDay(today, -days);
  const since = momentOf(firstDay, "00:00").getTime();
  const firstMonth = monthOf(firstDay);
  function newsOf(step: Step): Cheer[] {
    const log = logOf(data, step.id);
    // A once step can be ticked, and so cheered, long after its own date.
    return log
      .cheers(isOnceStep(step) ? undefined : firstMonth)
      .filter((cheer) => cheer.createdAt >= since && isShownCheer(data, cheer));
  }
  const recent: Cheer[] = [];
  for (const step of listedSteps(data)) {
    const history = data.history[step.id];
    if (!history) continue;
    for (const cheer of newsOfSteps(history, [step, data.members, since], () => newsOf(step))) {
      if (recipients.has(cheer.toId)) recent.push(cheer);
    }
  }
  return recent.sort(newestFirst);
}

/** The keys of the recent cheers from other people. */
export const recentCheerKeys = (data: FamilyData, reader: Member, today: Day): string[] =>
  recentCheers(data, reader, today)
    .filter((cheer) => cheer.fromId !== reader.id)
    .map(cheerKey);
