import { moveRow } from "../edits/rowEdits";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { Category } from "../model/values";
import { type Rhythm, settingsOf } from "../rhythm";
import { daysBetween, daysFrom, mondayOf, shiftDay } from "../rules/days";
import { dayList } from "../rules/lists";
import { goalDraft, stepDraft } from "../sync/drafts";
import { Chronicle, type SampleOptions } from "./chronicle";

const WEEKS_OF_HISTORY = 24;
const PERFECT_DAYS = 6;

type Name = "mia" | "leo" | "ava" | "sam" | "alex";
type Line = [
  title: string,
  picture: string,
  owners: Name[],
  timeOfDay: string | null,
  rhythm?: Rhythm,
];

const DAILY: Rhythm = { kind: "daily", every: 1 };
const on = (weekdays: number[], every = 1): Rhythm => ({ kind: "weekly", weekdays, every });
const anyDays = (timesPerWeek: number): Rhythm => ({ kind: "flexible", timesPerWeek });

const LESSON = "Swimming lesson";

const GOALS: [title: string, child: Name, category: Category, steps: Line[]][] = [
  [
    "Calm mornings",
    "mia",
    "independence",
    [
      ["Make the bed", "🛏️", ["mia"], "07:00"],
      ["Get dressed", "👕", ["mia"], "07:05"],
      ["Eat breakfast", "🥣", ["mia"], "07:15"],
      ["Brush teeth", "🪥", ["mia"], "07:35"],
      ["Pack the bag", "🎒", ["mia"], "07:45"],
      ["Shoes on", "👟", ["mia"], "07:55"],
    ],
  ],
  [
    "Cosy evenings",
    "mia",
    "health",
    [
      ["Tidy up toys", "🧸", ["mia"], "18:30"],
      ["Bath", "🛁", ["mia"], "18:45"],
      ["Pyjamas and teeth", "🪥", ["mia"], "19:00"],
      ["Read together", "📖", ["mia"], "19:15"],
    ],
  ],
  [
    "Learn to swim",
    "mia",
    "safety",
    [
      [LESSON, "🏊", ["mia"], "17:00", on([2])],
      ["Drive to the pool", "🚗", ["sam"], "16:40", on([2])],
    ],
  ],
  [
    "Play the piano",
    "mia",
    "making",
    [
      ["Piano", "🎹", ["mia"], "17:30", anyDays(3)],
      ["Pay the teacher", "💳", ["alex"], null, { kind: "monthlyByDate", monthDay: 1 }],
    ],
  ],
  [
    "Help at home",
    "leo",
    "responsibility",
    [
      ["Feed the dog", "🐶", ["leo"], "07:30"],
      ["Lay the table", "🍽️", ["leo", "mia"], "18:00"],
      ["Water the plants", "🌱", ["leo"], null, { kind: "daily", every: 3 }],
      ["Put the bins out", "🗑️", ["sam"], "20:00", on([4], 2)],
      [
        "Count pocket money",
        "💰",
        ["leo"],
        null,
        { kind: "monthlyByWeekday", nth: -1, weekday: 7 },
      ],
    ],
  ],
  [
    "Ride a bike",
    "leo",
    "health",
    [
      ["Ride", "🚲", ["leo"], "16:00", on([1, 3, 6])],
      ["Check the tyres", "🔧", ["alex"], null, on([6])],
    ],
  ],
  [
    "First chapter book",
    "leo",
    "learning",
    [
      ["Read", "📚", ["leo"], "19:30"],
      ["Spellings", "✏️", ["leo"], "16:30", on([1, 2, 3, 4])],
      ["Library trip", "🏛️", ["alex"], "10:00", on([6], 3)],
    ],
  ],
  [
    "Run 5 km",
    "ava",
    "health",
    [
      ["Easy run", "🏃", ["ava"], null, anyDays(3)],
      ["Stretch", "🧘", ["ava"], "20:30"],
    ],
  ],
  [
    "Own my week",
    "ava",
    "independence",
    [
      ["Maths practice", "📐", ["ava"], "19:00", on([1, 2, 3, 4, 5])],
      ["Laundry", "🧺", ["ava"], "18:00", on([3], 2)],
      ["Cook dinner", "🍝", ["ava", "sam", "alex"], "17:30", on([5, 6, 7])],
      ["Plan the week together", "🗓️", ["sam"], "11:00", on([7])],
    ],
  ],
];

export interface BusyFamily {
  data: FamilyData;
  /** Member ids. Sam is the Organizer and Ava the teen. */
  cast: Record<Name, string>;
}

function addGoals(family: Chronicle, cast: BusyFamily["cast"]): void {
  for (const [goalTitle, child, category, steps] of GOALS) {
    const goalId = family.newId();
    family.make(goalDraft(goalId, { title: goalTitle, childId: cast[child], category }));
    for (const [title, picture, names, timeOfDay, rhythm = DAILY] of steps) {
      const [ownerId = cast[child], ...others] = names.map((name) => cast[name]);
      const plan: Plan = {
        ...settingsOf(rhythm),
        ownerId,
        turns: others.length ? [ownerId, ...others] : null,
        firstDay: family.day,
        targetCount: rhythm === DAILY ? 200 : 80,
        keepGoing: true,
      };
      family.make(
        stepDraft({ stepId: family.newId(), goalId }, { title, picture, timeOfDay }, plan),
      );
    }
  }
}

/**
 * A made-up family of five in its sixth month, with thirty steps of every rhythm. Leo spends every
 * other weekend at the other home, this week's lesson has moved, and today's morning is done.
 */
export function busyFamily({ today, seed }: SampleOptions): BusyFamily {
  const monday = mondayOf(today);
  const firstDay = shiftDay(monday, -7 * WEEKS_OF_HISTORY);
  const family = new Chronicle("The Made-up Busy Family", "Sam", firstDay, seed);
  const cast = {
    sam: family.organizerId,
    mia: family.addMember("Mia", "Kid"),
    leo: family.addMember("Leo", "Kid"),
    ava: family.addMember("Ava", "Teen"),
    alex: family.addMember("Alex", "Adult"),
  };
  addGoals(family, cast);
  const weekend = { memberId: cast.leo, from: shiftDay(firstDay, 4), to: shiftDay(firstDay, 6) };
  const away = {
    ...weekend,
    repeatWeeks: 2,
    withGoals: true,
    label: "at the other home",
    cancelled: false,
  };
  family.make({ type: "rest.set", restId: family.newId(), fields: away });

  for (const day of daysFrom(firstDay, today)) {
    family.day = day;
    family.clock("00:00");
    const lesson =
      day === monday && Object.values(family.data.steps).find(({ title }) => title === LESSON);
    const moves = lesson
      ? moveRow(family.data, lesson, shiftDay(day, 1), shiftDay(day, 2)).drafts
      : [];
    for (const draft of moves) family.make(draft);
    const done = dayList(family.data, day).filter(({ stepId }) =>
      day === today
        ? (family.data.steps[stepId]?.timeOfDay ?? "~") < "12"
        : daysBetween(day, today) <= PERFECT_DAYS || family.random() < 0.9,
    );
    family.tick(done);
    family.cheer(...done.filter(() => family.random() < 0.04));
  }
  return { data: family.data, cast };
}
