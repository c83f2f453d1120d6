import { groupBy, isEmpty } from "../collections";
import { encodePage, type Exception, inOrderMade, type Page, type Untick } from "../history/page";
import { logOf } from "../history/stepLog";
import type { ChangeOf } from "../model/changes";
import type { FamilyData, Patch, StepHistory } from "../model/familyData";
import { type Day, TAG_LENGTH } from "../model/values";
import { monthOf } from "../rules/days";
import { tickRefusal } from "../rules/permissions";
import {
  type Handlers,
  need,
  needKnownMember,
  needPresentMember,
  refuseIf,
  refuseWith,
} from "./guards";

export const isSameTick = (a: Untick, b: Untick): boolean => a.date === b.date && a.tag === b.tag;

const pageOn = (data: FamilyData, stepId: string, date: Day) =>
  logOf(data, stepId).page(monthOf(date));

const withPage = (stepId: string, date: Day, page: Page): Patch => ({
  history: { [stepId]: { [monthOf(date)]: encodePage(page) } },
});

function writeException(
  data: FamilyData,
  { stepId, date }: ChangeOf<"occurrence.skip" | "occurrence.hand">,
  edit: (exception: Exception) => Partial<Exception> | false,
): Patch {
  need(data, data.steps, stepId);
  const page = pageOn(data, stepId, date);
  const known = page.exceptions.find((exception) => exception.date === date);
  const before = known ?? { date, skipped: false, skippedAt: 0, handedTo: null, handedAt: 0 };
  const edits = edit(before);
  if (!edits) return {};
  const others = page.exceptions.filter((exception) => exception !== known);
  return withPage(stepId, date, { ...page, exceptions: [...others, { ...before, ...edits }] });
}

export const historyChanges: Handlers<
  "tick.set" | "tick.unset" | "occurrence.skip" | "occurrence.hand" | "cheer.send"
> = {
  // A tick is taken whether or not its day is still due: a plan edited elsewhere must not lose it.
  "tick.set": (data, change, actor) => {
    const { stepId, date, memberId, at, day } = change;
    const step = need(data, data.steps, stepId);
    const byMemberId = change.firstBy ?? actor.member.id;
    needKnownMember(data, change, memberId);
    needKnownMember(data, change, byMemberId);
    const tag = change.tag ?? change.id.slice(0, TAG_LENGTH);
    const tick = { stepId, date, tag, memberId, byMemberId, completedAt: at, tickedOn: day };
    const page = pageOn(data, stepId, date);
    if ([...page.ticks, ...page.unticks].some((known) => isSameTick(known, tick))) return {};
    refuseWith(tickRefusal(data, actor, { step, date, ownerId: memberId }, day));
    return withPage(stepId, date, { ...page, ticks: [...page.ticks, tick].sort(inOrderMade) });
  },

  "tick.unset": (data, { stepId, seen, day }, actor) => {
    const step = need(data, data.steps, stepId);
    const pages: StepHistory = {};
    for (const [month, unticks] of groupBy(seen, ({ date }) => monthOf(date))) {
      const page = logOf(data, stepId).page(month);
      const fresh = unticks.filter((untick) => !page.unticks.some((u) => isSameTick(u, untick)));
      const removed = page.ticks.filter((tick) => fresh.some((u) => isSameTick(u, tick)));
      for (const { date, memberId } of removed) {
        refuseWith(tickRefusal(data, actor, { step, date, ownerId: memberId }, day));
      }
      if (fresh.length === 0) continue;
      pages[month] = encodePage({
        ...page,
        ticks: page.ticks.filter((tick) => !removed.includes(tick)),
        unticks: [...page.unticks, ...fresh],
      });
    }
    return isEmpty(pages) ? {} : { history: { [stepId]: pages } };
  },

  "occurrence.skip": (data, change) =>
    writeException(
      data,
      change,
      ({ skippedAt }) =>
        change.at >= skippedAt && { skipped: change.skipped, skippedAt: change.at },
    ),

  "occurrence.hand": (data, change) => {
    if (change.toId) needPresentMember(data, change, change.toId);
    return writeException(
      data,
      change,
      ({ handedAt }) => change.at >= handedAt && { handedTo: change.toId, handedAt: change.at },
    );
  },

  "cheer.send": (data, change, actor) => {
    const { stepId, date, toId, emoji, at } = change;
    need(data, data.steps, stepId);
    const fromId = change.firstBy ?? actor.member.id;
    needKnownMember(data, change, fromId);
    needKnownMember(data, change, toId);
    refuseIf(fromId === toId, "ownStep");
    const page = pageOn(data, stepId, date);
    if (page.cheers.some((c) => c.date === date && c.toId === toId && c.fromId === fromId))
      return {};
    // A cheer that crossed an untick is kept, hidden, for when the tick returns.
    const wasTicked =
      page.ticks.some((tick) => tick.date === date && tick.memberId === toId) ||
      page.unticks.some((untick) => untick.date === date);
    refuseIf(!wasTicked, "notTicked");
    const cheer = { stepId, date, toId, fromId, emoji, createdAt: at };
    return withPage(stepId, date, { ...page, cheers: [...page.cheers, cheer] });
  },
};
