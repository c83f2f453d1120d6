/** A step remembers whom a change may have taken rows from, since their phone may not have heard. */
import { compareText, distinctBy, isSameValue } from "../collections";
import type { ReceivedChange } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { FormerOwner, Step } from "../model/records";
import { isAdult } from "../rules/members";
import { handedTo } from "../rules/owners";
import { currentPlan, ownersOf } from "../rules/plans";

/** Each member once, with their latest day. The same step if that adds nothing. */
export function withFormerOwners<Item extends Pick<Step, "formerOwners">>(
  step: Item,
  added: FormerOwner[],
): Item {
  const latestFirst = [...(step.formerOwners ?? []), ...added].sort(
    (a, b) => compareText(b.until, a.until) || compareText(a.memberId, b.memberId),
  );
  const formerOwners = distinctBy(latestFirst, ({ memberId }) => memberId).slice(0, LIMITS.members);
  return isSameValue(formerOwners, step.formerOwners ?? []) ? step : { ...step, formerOwners };
}

/** The steps whose rows a change can pass to someone else, each with who held them. */
function holdersBefore(data: FamilyData, change: ReceivedChange): [Step, (string | null)[]][] {
  if (change.type === "rest.set") {
    return Object.values(data.steps).flatMap((step) => {
      const { turns } = currentPlan(step);
      return turns?.includes(change.fields.memberId) && !step.deletedOn ? [[step, turns]] : [];
    });
  }
  const step = "stepId" in change && data.steps[change.stepId];
  if (!step) return [];
  if (change.type === "occurrence.hand") return [[step, [handedTo(data, step, change.date)]]];
  if (change.type === "occurrence.move") return [[step, currentPlan(step).turns ?? []]];
  if (change.type !== "step.edit" || !change.plan) return [];
  const plan = currentPlan(step);
  const mayPassRows = change.plan.ownerId ?? change.plan.turns ?? plan.turns;
  return mayPassRows ? [[step, [...ownersOf(plan), handedTo(data, step, change.day)]]] : [];
}

export function formerOwnersPatch(
  before: FamilyData,
  after: FamilyData,
  change: ReceivedChange,
): Patch {
  const until = change.arrivedOn ?? change.day;
  const patch: Patch = {};
  for (const [{ id }, holders] of holdersBefore(before, change)) {
    // Adults may tick any row, so only children need remembering.
    const children = holders
      .flatMap((holder) => before.members[holder ?? ""] ?? [])
      .filter((m) => !isAdult(m));
    const step = after.steps[id];
    const noted =
      step &&
      withFormerOwners(
        step,
        children.map((child) => ({ memberId: child.id, until })),
      );
    if (noted && noted !== step) (patch.steps ??= {})[id] = noted;
  }
  return patch;
}
