/** The one migration, from format 1 to format 2. It leaves a record of format 2 as it is. */
import { distinctBy, isSameValue, mapValues } from "../collections";
import { MonthLog } from "../history/monthLog";
import { packMonth } from "../history/packedMonth";
import type { Patch } from "../model/familyData";
import { PLAN_SETTINGS } from "../model/plan";
import type { Goal, PlanVersion, Step } from "../model/records";
import { FIRST_DAY, FORMER_MEMBER } from "../model/values";
import { withFormerOwners } from "./formerOwners";

/** In format 1 the header was the ticked days alone. */
const UNVERSIONED = /^[0-9a-z]+\|/;

function upgradeMonth(packed: string, label: string): string {
  if (!UNVERSIONED.test(packed)) return packed;
  const month = new MonthLog("", label, withEveryPart(packed)).whole();
  // Nameless ticks of one date were one completion, and must not become several.
  const ticks = distinctBy(month.ticks, ({ memberId, date, tag }) =>
    memberId === FORMER_MEMBER ? date : date + tag,
  );
  return packMonth({ ...month, ticks });
}

const withEveryPart = (packed: string) => packed.replace("|", ",,,ce|");

/** Deletion was one field, whose stamp becomes that of its only version. */
function upgradeDeletion<Item extends Goal | Step>(item: Item): Item {
  const { deleting, deletedOn, stamps } = item;
  if (deleting || (!deletedOn && stamps.deletedOn === undefined)) return item;
  const version = { from: deletedOn ?? FIRST_DAY, at: stamps.deletedOn ?? 0, deleted: !!deletedOn };
  return { ...item, deleting: [version] };
}

/** A plan was written whole. Each setting takes the stamp of the version that last changed it. */
function upgradePlans(step: Step): Step {
  if (step.plans.every((version) => version.stamps)) return step;
  const plans: PlanVersion[] = [];
  for (const version of step.plans) {
    const before = plans.at(-1);
    const changed = PLAN_SETTINGS.filter(
      (key) => !isSameValue(version.plan[key], before?.plan[key]),
    );
    const edited = before || version.at > step.createdAt ? changed : [];
    const stamps = {
      ...before?.stamps,
      ...Object.fromEntries(edited.map((key) => [key, version.at])),
    };
    plans.push({ ...version, stamps });
  }
  const formerOwners = plans.flatMap(({ plan }, index) => {
    const next = plans[index + 1];
    const wasReplaced =
      next && next.plan.ownerId !== plan.ownerId && plan.ownerId !== FORMER_MEMBER;
    return wasReplaced ? { memberId: plan.ownerId, until: next.from } : [];
  });
  const [first = step.plans[0], ...later] = plans;
  return withFormerOwners({ ...step, plans: [first, ...later] }, formerOwners);
}

/** Upgrades any set of records: a whole family, or a few. Each record is upgraded on its own. */
export function upgradePatch<Records extends Patch>(records: Records): Records {
  const { goals, steps, history } = records;
  return {
    ...records,
    ...(goals && { goals: mapValues(goals, upgradeDeletion) }),
    ...(steps && { steps: mapValues(steps, (step) => upgradePlans(upgradeDeletion(step))) }),
    ...(history && { history: mapValues(history, (months) => mapValues(months, upgradeMonth)) }),
  };
}
