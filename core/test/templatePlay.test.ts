import { describe, expect, it } from "vitest";
import { daysFrom, goalProgress, listsFor, oneMoreList, shiftDay, tickDraft } from "../src";
import { allTemplates, copyTemplate } from "../src/templates";
import { idOf, KID, ORGANIZER, TestFamily } from "./support";

const DAYS = 120;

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

describe.each([
  ["Monday", "2027-03-01"],
  ["Thursday", "2027-03-04"],
  ["Sunday", "2027-03-07"],
])("begun on a %s, by a child who ticks everything and adults who tick nothing", (_name, start) => {
  it.each(allTemplates())(
    "$title has a tick in any seven days, and a stone for each",
    (template) => {
      const family = new TestFamily(start);
      let made = 0;
      const choices = { childId: KID, adultId: ORGANIZER };
      const { goalId, drafts } = copyTemplate(template, choices, start, () =>
        idOf(`new${made++}x`),
      );
      for (const draft of drafts) family.do(draft);

      let [ticks, idleDays] = [0, 0];
      for (family.today of daysFrom(start, shiftDay(start, DAYS - 1))) {
        const rows = openRows(family.data, family.today);
        idleDays = rows.length > 0 ? 0 : idleDays + 1;
        expect(idleDays, `days without a row, by ${family.today}`).toBeLessThan(7);
        for (const row of rows) {
          family.do(tickDraft(row, family.today), { as: KID });
          expect(goalProgress(family.data, goalId).stones).toBe(++ticks);
        }
      }
      expect(goalProgress(family.data, goalId).status).toBe("active");
    },
  );
});
