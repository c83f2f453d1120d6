import { describe, expect, it } from "vitest";
import { daysFrom, goalProgress, listsFor, oneMoreList, shiftDay, tickDraft } from "../src";
import { allTemplates, copyTemplate } from "../src/templates";
import { idOf, KID, ORGANIZER, TestFamily } from "./support";

/** All that a child can tick on a day: what is due, what waits without a date, and "One more". */
function openRows(data, day) {
  const { today, stillOpen, later } = listsFor(data, KID, day);
  return [
    ...today,
    ...stillOpen,
    ...later.filter(({ date }) => !date),
    ...oneMoreList(data, day),
  ].filter(({ ownerId, tick }) => ownerId === KID && !tick);
}

/** The child ticks everything and the adults nothing. Any seven days must hold a tick. */
function play(template, start: string, days: number) {
  const family = new TestFamily(start);
  let made = 0;
  const choices = { childId: KID, adultId: ORGANIZER };
  const { goalId, drafts } = copyTemplate(template, choices, start, () => idOf(`new${made++}x`));
  for (const draft of drafts) family.do(draft);

  let [ticks, idleDays] = [0, 0];
  for (family.today of daysFrom(start, shiftDay(start, days - 1))) {
    const rows = openRows(family.data, family.today);
    idleDays = rows.length > 0 ? 0 : idleDays + 1;
    expect(idleDays, `idle days by ${family.today}, begun on ${start}`).toBeLessThan(7);
    for (const row of rows) {
      family.do(tickDraft(row, family.today), { as: KID });
      expect(goalProgress(family.data, goalId).stones).toBe(++ticks);
    }
  }
}

describe.each(allTemplates())("$title", (template) => {
  it("has something to tick in every week of 120 days, and lays a stone for each tick", () => {
    play(template, "2027-03-01", 120);
  });

  it("has no idle week while its steps begin, whichever weekday it is saved on", () => {
    for (const start of daysFrom("2027-03-02", "2027-03-07")) play(template, start, 24);
  });
});
