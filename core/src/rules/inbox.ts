import type { Cheer } from "../history/page";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Member } from "../model/records";
import type { Day } from "../model/values";
import { cheersOfStep } from "./completions";
import { momentOf, monthOf, shiftDay } from "./days";
import { listedSteps } from "./goals";
import { isPresent } from "./members";
import { isOnce, planOf } from "./plans";
import { remindableMembers } from "./reminders";

/** A cheer counts as new for this long, so a new phone does not open on years of unread ones. */
const NEW_FOR_DAYS = 14;

export const cheerKey = (cheer: Pick<Cheer, "stepId" | "date" | "toId" | "fromId">): string =>
  [cheer.stepId, cheer.date, cheer.toId, cheer.fromId].join(":");

const readableBy = (data: FamilyData, reader: Member) =>
  new Set(remindableMembers(data, reader).map((member) => member.id));

/** The reader's cheers and, for an adult, those of children without a sign-in. Newest first. */
export function inboxOf(data: FamilyData, reader: Member): Cheer[] {
  const recipients = readableBy(data, reader);
  return listedSteps(data)
    .flatMap((step) => cheersOfStep(data, step.id).filter((cheer) => recipients.has(cheer.toId)))
    .sort((a, b) => b.createdAt - a.createdAt);
}

/**
 * The keys of the inbox's recent cheers from other people. The badge asks after every tick, so this
 * decodes recent pages only.
 */
export function recentCheerKeys(data: FamilyData, reader: Member, today: Day): string[] {
  const recipients = readableBy(data, reader);
  const firstDay = shiftDay(today, -NEW_FOR_DAYS);
  const since = momentOf(firstDay, "00:00").getTime();
  const firstMonth = monthOf(firstDay);
  const isNews = ({ stepId, date, toId, fromId, createdAt }: Cheer) =>
    createdAt >= since &&
    recipients.has(toId) &&
    fromId !== reader.id &&
    isPresent(data, fromId) &&
    logOf(data, stepId)
      .ticksOn(date)
      .some((tick) => tick.memberId === toId);
  return listedSteps(data).flatMap((step) => {
    const log = logOf(data, step.id);
    // A once step can be ticked, and so cheered, long after its own date.
    const months = isOnce(planOf(step)) ? log.months : log.months.filter((m) => m >= firstMonth);
    return months.flatMap((month) => log.page(month).cheers.filter(isNews).map(cheerKey));
  });
}
