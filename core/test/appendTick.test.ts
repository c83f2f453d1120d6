import fc from "fast-check";
import { expect, test } from "vitest";
import { MonthLog } from "../src/history/monthLog";
import { inOrderMade, isReadableMonth, packMonth } from "../src/history/packedMonth";

const stepId = "s".repeat(16);
const person = fc.constantFrom(...["a", "b", "c"].map((letter) => letter.repeat(16)));
const date = fc.constantFrom("2027-03-01", "2027-03-02", "2027-03-15", "2027-03-30", "2027-03-31");
const stamp = fc.integer({ min: 1.8e12, max: 1.8e12 + 20 });
const tick = fc.record({
  date,
  memberId: person,
  byMemberId: person,
  completedAt: stamp,
  tickedOn: date,
});
const cheer = fc.record({ date, toId: person, fromId: person, createdAt: stamp });

const logOf = (packed) => new MonthLog(stepId, "2027-03", packed);

function allThatIsRead(packed) {
  const { decode: _decode, ...outline } = logOf(packed).run();
  return { ...logOf(packed).whole(), outline, header: packed.split("|")[0] };
}

test("a month reads the same whether its ticks came one by one or were packed together", () => {
  const property = fc.property(fc.array(tick), fc.array(cheer, { maxLength: 2 }), (made, sent) => {
    const ticks = made.map((each, index) => ({
      ...each,
      stepId,
      tag: `tag0${index.toString(36)}`,
    }));
    const cheers = sent.map((each) => ({ ...each, stepId, emoji: "👏" }));
    const month = { ticks: [], unticks: [], cheers, exceptions: [] };
    let packed = packMonth(month);
    for (const each of ticks) {
      expect(logOf(packed).hasHad(each)).toBe(false);
      packed = logOf(packed).withTick(each);
      expect(logOf(packed).hasHad(each)).toBe(true);
    }
    expect(isReadableMonth(packed)).toBe(true);
    const together = packMonth({ ...month, ticks: ticks.sort(inOrderMade) });
    expect(allThatIsRead(packed)).toEqual(allThatIsRead(together));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
