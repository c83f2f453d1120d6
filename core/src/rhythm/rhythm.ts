/** The kinds of rhythm. For a new one, the compiler names each place that must learn of it. */
import { LIMITS } from "../model/limits";
import type { Problem } from "../model/problems";
import type { Nth, RhythmSettings } from "./settings";

export type Rhythm =
  | { kind: "once" }
  | { kind: "daily"; every: number }
  | { kind: "weekly"; weekdays: number[]; every: number }
  | { kind: "monthlyByDate"; monthDay: number }
  | { kind: "monthlyByWeekday"; nth: Nth; weekday: number }
  | { kind: "flexible"; timesPerWeek: number };
export type RhythmKind = Rhythm["kind"];

/** Settings that the kind does not use are passed over, since a merge can leave some behind. */
export function rhythmOf(settings: RhythmSettings): Rhythm {
  const { recurrence, weekdays, nth } = settings;
  const every = settings.every ?? 1;
  switch (recurrence) {
    case "once":
      return { kind: "once" };
    case "daily":
      return { kind: "daily", every };
    case "weekly":
      return { kind: "weekly", weekdays, every };
    case "monthly":
      return nth && weekdays[0]
        ? { kind: "monthlyByWeekday", nth, weekday: weekdays[0] }
        : { kind: "monthlyByDate", monthDay: settings.monthDay ?? 1 };
    case "flexible":
      return { kind: "flexible", timesPerWeek: settings.timesPerWeek ?? 1 };
  }
}

const UNUSED_SETTINGS: Required<Omit<RhythmSettings, "recurrence">> = {
  weekdays: [],
  every: null,
  monthDay: null,
  nth: null,
  timesPerWeek: null,
};

const intervalSetting = (every: number) => (every === 1 ? null : every);

/** Every setting, so that it replaces a whole rhythm. */
export function settingsOf(rhythm: Rhythm): Required<RhythmSettings> {
  switch (rhythm.kind) {
    case "once":
      return { ...UNUSED_SETTINGS, recurrence: "once" };
    case "daily":
      return { ...UNUSED_SETTINGS, recurrence: "daily", every: intervalSetting(rhythm.every) };
    case "weekly": {
      const { weekdays, every } = rhythm;
      return { ...UNUSED_SETTINGS, recurrence: "weekly", weekdays, every: intervalSetting(every) };
    }
    case "monthlyByDate":
      return { ...UNUSED_SETTINGS, recurrence: "monthly", monthDay: rhythm.monthDay };
    case "monthlyByWeekday": {
      const { nth, weekday } = rhythm;
      return { ...UNUSED_SETTINGS, recurrence: "monthly", nth, weekdays: [weekday] };
    }
    case "flexible":
      return { ...UNUSED_SETTINGS, recurrence: "flexible", timesPerWeek: rhythm.timesPerWeek };
  }
}

/** An edit that names the kind replaces the whole rhythm, and a month's day is given in one way. */
export function withWholeRhythm<Edit extends Partial<RhythmSettings>>(edit: Edit): Edit {
  return {
    ...(edit.recurrence && UNUSED_SETTINGS),
    ...(edit.monthDay && { nth: null }),
    ...(edit.nth && { monthDay: null }),
    ...edit,
  };
}

/** What keeps these settings from making a rhythm. */
export function rhythmProblem(settings: RhythmSettings): Problem | null {
  const { recurrence, weekdays, every, monthDay, nth, timesPerWeek } = settings;
  switch (recurrence) {
    case "once":
    case "daily":
      return null;
    case "weekly":
      if (weekdays.length === 0) return { field: "weekdays", code: "noWeekday" };
      return every && every > LIMITS.everyWeeks ? { field: "every", code: "badInterval" } : null;
    case "monthly":
      if (nth && weekdays.length !== 1) return { field: "weekdays", code: "badMonthDay" };
      return !nth === !monthDay ? { field: "monthDay", code: "badMonthDay" } : null;
    case "flexible":
      return timesPerWeek ? null : { field: "timesPerWeek", code: "badTimesPerWeek" };
  }
}

export const isOnce = ({ recurrence }: Pick<RhythmSettings, "recurrence">): boolean =>
  recurrence === "once";

const HAS_SET_DAYS: Record<RhythmKind, boolean> = {
  once: false,
  daily: true,
  weekly: true,
  monthlyByDate: true,
  monthlyByWeekday: true,
  flexible: false,
};

/** Whether the calendar alone names its days. Only such a step takes turns or has a day moved. */
export const hasSetDays = (settings: RhythmSettings): boolean =>
  HAS_SET_DAYS[rhythmOf(settings).kind];

/** How many days a week a flexible step asks for. Null for any other. */
export function weeklyQuota(settings: RhythmSettings): number | null {
  const rhythm = rhythmOf(settings);
  return "timesPerWeek" in rhythm ? rhythm.timesPerWeek : null;
}

/** Equal for two rhythms of one kind and interval. Null for a rhythm that passes over nothing. */
export function cycleOf(settings: RhythmSettings): string | null {
  const rhythm = rhythmOf(settings);
  return "every" in rhythm && rhythm.every > 1 ? `${rhythm.kind} ${rhythm.every}` : null;
}
