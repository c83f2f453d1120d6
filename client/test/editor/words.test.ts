import type { Plan, Rhythm } from "@family-trail/core";
import { KID } from "@family-trail/core/testing";
import { getCalendars } from "expo-localization";
import { PICTURE_GROUPS, picturesIn, suggestPicture } from "@/components/editor/pictures";
import { planSentence } from "@/components/editor/planWords";
import { rhythmWords } from "@/src/i18n/rhythmWords";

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
    [{ keepGoing: true, lastDay: "2027-03-26" }, {}, "Mia, Mondays and Thursdays, until 26 March"],
    [{ lastDay: "2027-03-10" }, {}, "Mia, Mondays and Thursdays, 8 times, until 10 March"],
    [
      { recurrence: "flexible", timesPerWeek: 3 },
      {},
      "Mia, any 3 days a week, 8 times, until about 16 March",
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

it.each<[Rhythm, string]>([
  [{ kind: "daily", every: 2 }, "every other day"],
  [{ kind: "daily", every: 10 }, "every 10 days"],
  [{ kind: "weekly", weekdays: [1, 2, 3, 4, 5], every: 1 }, "on weekdays"],
  [{ kind: "weekly", weekdays: [2], every: 2 }, "every other Tuesday"],
  [{ kind: "weekly", weekdays: [6, 7], every: 2 }, "at weekends every other week"],
  [{ kind: "weekly", weekdays: [1, 4], every: 3 }, "Mondays and Thursdays every 3 weeks"],
  [{ kind: "monthlyByDate", monthDay: 22 }, "on the 22nd of each month"],
  [{ kind: "monthlyByDate", monthDay: 31 }, "on the last day of each month"],
  [{ kind: "monthlyByWeekday", nth: -1, weekday: 5 }, "on the last Friday of each month"],
  [{ kind: "flexible", timesPerWeek: 1 }, "any one day a week"],
])("says the rhythm %j as %j", (rhythm, words) => {
  expect(rhythmWords(rhythm)).toBe(words);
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
