import { distinctBy, groupBy, isEmpty } from "../collections";
import { type MonthHistory, packMonth, type Untick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { FamilyData, Patch, StepHistory } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { type Day, TAG_LENGTH } from "../model/values";
import { cheersSentTo, isCompleted } from "../rules/completions";
import { monthOf } from "../rules/days";
import { isAdult } from "../rules/members";
import { newTickRefusal, untickRefusal } from "../rules/permissions";
import {
  authorOf,
  type Handlers,
  need,
  needKnownMember,
  needLiveGoal,
  refuseIf,
  refuseProblem,
  refuseWith,
} from "./guards";

export const monthAround = (data: FamilyData, stepId: string, date: Day): MonthHistory =>
  logOf(data, stepId).month(monthOf(date)).whole();

function withPacked(stepId: string, date: Day, packed: string): Patch {
  refuseIf(packed.length > LIMITS.packedMonth, "monthFull");
  return { history: { [stepId]: { [monthOf(date)]: packed } } };
}

export const withMonth = (stepId: string, date: Day, month: MonthHistory): Patch =>
  withPacked(stepId, date, packMonth(month));

const keyOf = ({ date, tag }: Untick) => date + tag;

export const historyChanges: Handlers<"tick.set" | "tick.unset" | "cheer.send"> = {
  // A tick is taken whether or not its day is still due, or its step still there: it lays a stone.
  "tick.set": (data, change, actor) => {
    const { stepId, date, memberId, at, day } = change;
    const step = need(data, data.steps, stepId);
    const byMemberId = authorOf(data, change, actor);
    needKnownMember(data, change, memberId);
    const tag = change.tag ?? change.id.slice(0, TAG_LENGTH);
    const tick = { stepId, date, tag, memberId, byMemberId, completedAt: at, tickedOn: day };
    const month = logOf(data, stepId).month(monthOf(date));
    if (month.hasHad(tick)) return {};
    needLiveGoal(data, change, step.goalId, date);
    refuseWith(newTickRefusal(data, actor, { step, date, ownerId: memberId }, day));
    return withPacked(stepId, date, month.withTick(tick));
  },

  "tick.unset": (data, { stepId, seen, day }, actor) => {
    const step = need(data, data.steps, stepId);
    const mayVouchFor = (id: string) =>
      isAdult(actor.member) ? id in data.members : id === actor.member.id;
    const months: StepHistory = {};
    let unknown = 0;
    for (const [label, named] of groupBy(distinctBy(seen, keyOf), ({ date }) => monthOf(date))) {
      const month = logOf(data, stepId).month(label).whole();
      const ticks = new Map(month.ticks.map((tick) => [keyOf(tick), tick]));
      const removed = new Set(month.unticks.map(keyOf));
      const fresh = named.filter((untick) => !removed.has(keyOf(untick)));
      if (fresh.length === 0) continue;
      const unticks = fresh.map(({ date, tag, memberId }): Untick => {
        const tick = ticks.get(date + tag);
        if (tick) {
          refuseWith(untickRefusal(actor, step, tick, day));
          ticks.delete(date + tag);
          return { date, tag, memberId: tick.memberId };
        }
        // After a restore an untick can come before its tick, but never many at once.
        if (++unknown > LIMITS.unknownTicksPerUntick)
          refuseProblem({ field: "seen", code: "tooMany" });
        return { date, tag, ...(memberId && mayVouchFor(memberId) && { memberId }) };
      });
      const packed = packMonth({
        ...month,
        ticks: [...ticks.values()],
        unticks: [...month.unticks, ...unticks],
      });
      refuseIf(unknown > 0 && packed.length > LIMITS.packedMonth, "monthFull");
      months[label] = packed;
    }
    return isEmpty(months) ? {} : { history: { [stepId]: months } };
  },

  "cheer.send": (data, change, actor) => {
    const { stepId, date, toId, emoji, at } = change;
    const step = need(data, data.steps, stepId);
    const fromId = authorOf(data, change, actor);
    needKnownMember(data, change, toId);
    refuseIf(fromId === toId, "ownStep");
    const completion = { stepId, memberId: toId, date };
    if (cheersSentTo(data, completion).some((cheer) => cheer.fromId === fromId)) return {};
    needLiveGoal(data, change, step.goalId, date);
    const month = monthAround(data, stepId, date);
    // A cheer that crossed an untick is kept, hidden, for when the tick returns.
    const wasTicked = change.firstBy
      ? logOf(data, stepId).months.some(
          (label) => logOf(data, stepId).month(label).whole().unticks.length > 0,
        )
      : month.unticks.some((untick) => untick.date === date && untick.memberId === toId);
    refuseIf(!wasTicked && !isCompleted(data, completion), "notTicked");
    const cheer = { stepId, date, toId, fromId, emoji, createdAt: at };
    return withMonth(stepId, date, { ...month, cheers: [...month.cheers, cheer] });
  },
};
