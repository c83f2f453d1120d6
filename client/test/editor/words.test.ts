import type { Plan } from "@family-trail/core";
import { KID } from "@family-trail/core/testing";
import { getCalendars } from "expo-localization";
import { PICTURE_GROUPS, picturesIn, suggestPicture } from "@/components/editor/pictures";
import { planSentence } from "@/components/editor/planWords";
import { edgePull, landingIndex, moveItem } from "@/components/editor/reorder";

const today = "2027-03-01";
const lessons: Plan = {
  ownerId: KID,
  recurrence: "weekly",
  weekdays: [1, 4],
  targetCount: 8,
  keepGoing: false,
  firstDay: today,
};
const sentence = (plan: Partial<Plan>, fields = {}) =>
  planSentence({
    ownerName: "Mia",
    today,
    dueDate: null,
    timeOfDay: null,
    plan: { ...lessons, ...plan },
    ...fields,
  });

describe("the plan sentence", () => {
  it.each<[Partial<Plan>, object, string]>([
    [
      {},
      { timeOfDay: "17:00" },
      "Mia, Mondays and Thursdays at 17:00, 8 times, until about 25 March",
    ],
    [
      { weekdays: [1, 3, 5], targetCount: 1 },
      {},
      "Mia, Mondays, Wednesdays and Fridays, 1 time, until about 1 March",
    ],
    [{ weekdays: [6, 7], keepGoing: true }, {}, "Mia, at weekends, 8 times, then keeps going"],
    [
      { weekdays: [3], targetCount: 2, firstDay: "2027-03-04" },
      {},
      "Mia, Wednesdays, from 10 March, 2 times, until about 17 March",
    ],
    [{ weekdays: [] }, {}, "Mia, weekly, 8 times"],
    [
      { recurrence: "daily", targetCount: 365, firstDay: "2027-04-01" },
      {},
      "Mia, every day, from 1 April, 365 times, until about 30 March 2028",
    ],
    [
      { recurrence: "once" },
      { dueDate: "2027-03-02", timeOfDay: "07:30" },
      "Mia, once, tomorrow at 7:30",
    ],
    [{ recurrence: "once" }, {}, "Mia, once, any day"],
  ])("words %j %j", (plan, fields, expected) => {
    expect(sentence(plan, fields)).toBe(expected);
  });

  it("follows a phone that is set to the 12-hour clock", () => {
    jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock: false }]);
    expect(sentence({ recurrence: "once" }, { dueDate: today, timeOfDay: "17:00" })).toBe(
      "Mia, once, today at 5:00 pm",
    );
  });
});

describe("pictures", () => {
  it.each([
    ["Brush teeth", "🪥"],
    ["Brush hair", "💇"],
    ["Swimming lesson", "🏊"],
    ["Practise piano", "🎹"],
    ["Water the plants", "🌱"],
    ["Feed the cat", "🐱"],
    ["Get dressed", "👕"],
    ["READ together!", "📖"],
    ["Start a catalogue", "⭐"],
    ["", "⭐"],
  ])("suggests for %j the picture %s", (title, emoji) => {
    expect(suggestPicture(title)).toBe(emoji);
  });

  it("gives each picture one place and a name of its own", () => {
    const pictures = PICTURE_GROUPS.flatMap(picturesIn);
    expect(new Set(pictures.map(({ emoji }) => emoji)).size).toBe(pictures.length);
    expect(new Set(pictures.map(({ name }) => name)).size).toBe(pictures.length);
  });
});

describe("reordering", () => {
  it("passes a row at its middle, whatever its height, and stops at the ends", () => {
    const heights = [60, 100, 60];
    expect([0, 50, 51, 130, 131, 900, -900].map((by) => landingIndex(heights, 0, by))).toEqual([
      0, 0, 1, 1, 2, 2, 0,
    ]);
    expect(landingIndex(heights, 2, -51)).toBe(1);
  });

  it("scrolls only near an edge, faster towards it and no faster beyond it", () => {
    const pulls = [0, 100, 136, 172, 400, 628, 664, 700, 900].map((y) =>
      edgePull(y, { top: 100, bottom: 700 }),
    );
    expect(pulls).toEqual([-12, -12, -6, 0, 0, 0, 6, 12, 12]);
  });

  it("moves one item and keeps the rest in order", () => {
    expect(moveItem(["a", "b", "c"], 0, 2)).toEqual(["b", "c", "a"]);
    expect(moveItem(["a", "b", "c"], 2, 1)).toEqual(["a", "c", "b"]);
  });
});
