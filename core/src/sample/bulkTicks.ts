import { type MonthHistory, packMonth } from "../history/packedMonth";
import { memoByKey } from "../memo";
import type { FamilyData } from "../model/familyData";
import { momentOf, monthOf } from "../rules/days";
import type { Occurrence } from "../rules/occurrences";
import { applyPatch } from "../sync/patches";
import type { Chronicle } from "./chronicle";

/** Gathers a month's ticks and packs them once. As changes, half a million would take minutes. */
export class BulkTicks {
  private readonly byStep = new Map<string, MonthHistory>();

  constructor(
    private readonly family: Chronicle,
    private readonly cheeredShare: number,
  ) {}

  /** Ticks rows of the current day, each within a minute of its step's time. */
  add(rows: Occurrence[]): void {
    const { day: date, data, random } = this.family;
    const timeOf = memoByKey((time: string) => momentOf(date, time).getTime());
    for (const { stepId, ownerId: memberId } of rows) {
      const month = this.byStep.get(stepId) ?? {
        ticks: [],
        unticks: [],
        cheers: [],
        exceptions: [],
      };
      this.byStep.set(stepId, month);
      const at = timeOf(data.steps[stepId]?.timeOfDay ?? "00:00") + Math.floor(random() * 60_000);
      month.ticks.push({
        stepId,
        date,
        tag: this.family.tagFor(memberId),
        memberId,
        byMemberId: memberId,
        completedAt: at,
        tickedOn: date,
      });
      if (random() < this.cheeredShare) {
        month.cheers.push({ stepId, date, createdAt: at + 1, ...this.family.cheerFor(memberId) });
      }
    }
  }

  /** Puts what was gathered into the current day's month. */
  pack(): void {
    const { family } = this;
    const history: FamilyData["history"] = {};
    for (const [stepId, month] of this.byStep) {
      history[stepId] = { [monthOf(family.day)]: packMonth(month) };
    }
    family.data = applyPatch(family.data, { history });
    this.byStep.clear();
  }
}
