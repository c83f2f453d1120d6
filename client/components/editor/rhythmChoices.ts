import {
  dateInMonth,
  type Day,
  NTHS,
  type Rhythm,
  type RhythmKind,
  weekdayOf,
} from "@family-trail/core";

/** Every kind of rhythm, and those with an interval once more, so that the plain ones ask nothing. */
export type RhythmChoice = RhythmKind | "everyFewDays" | "everyFewWeeks";

/** The rest are one tap further. */
export const EVERYDAY_CHOICES: RhythmChoice[] = ["once", "daily", "weekly"];

/** The form keeps what was set for each choice while another is tried. */
export interface ChosenRhythm {
  choice: RhythmChoice;
  rhythms: Record<RhythmChoice, Rhythm>;
}

/** What each choice starts as, in the order shown. */
const startingRhythms = (today: Day, weekdays: number[]): ChosenRhythm["rhythms"] => ({
  once: { kind: "once" },
  daily: { kind: "daily", every: 1 },
  weekly: { kind: "weekly", weekdays, every: 1 },
  flexible: { kind: "flexible", timesPerWeek: 3 },
  everyFewDays: { kind: "daily", every: 2 },
  everyFewWeeks: { kind: "weekly", weekdays, every: 2 },
  monthlyByDate: { kind: "monthlyByDate", monthDay: dateInMonth(today) },
  monthlyByWeekday: {
    kind: "monthlyByWeekday",
    nth: NTHS[Math.floor((dateInMonth(today) - 1) / 7)] ?? -1,
    weekday: weekdayOf(today),
  },
});

function choiceOf(rhythm: Rhythm): RhythmChoice {
  if (!("every" in rhythm) || rhythm.every === 1) return rhythm.kind;
  return ({ daily: "everyFewDays", weekly: "everyFewWeeks" } as const)[rhythm.kind];
}

/** `weekdays` are the days that the weekly choices start with. */
export function chosenRhythmOf(rhythm: Rhythm, today: Day, weekdays: number[] = []): ChosenRhythm {
  return withRhythm(
    { choice: choiceOf(rhythm), rhythms: startingRhythms(today, weekdays) },
    rhythm,
  );
}

export const rhythmIn = ({ choice, rhythms }: ChosenRhythm): Rhythm => rhythms[choice];

export const withRhythm = ({ choice, rhythms }: ChosenRhythm, rhythm: Rhythm): ChosenRhythm => ({
  choice,
  rhythms: { ...rhythms, [choice]: rhythm },
});

/** Weekdays come along, so that Tuesdays become every other Tuesday in one tap. */
export function withChoice(chosen: ChosenRhythm, choice: RhythmChoice): ChosenRhythm {
  const [before, after] = [rhythmIn(chosen), chosen.rhythms[choice]];
  const carried = "weekdays" in before && "weekdays" in after && { weekdays: before.weekdays };
  return withRhythm({ ...chosen, choice }, { ...after, ...carried });
}
