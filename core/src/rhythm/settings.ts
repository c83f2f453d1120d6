/** A rhythm as records, forms and the API hold it: flat, so that each setting merges on its own. */
import * as z from "zod/mini";
import { LIMITS } from "../model/limits";
import { daySchema, listSchema } from "../model/values";

export const RECURRENCES = ["once", "daily", "weekly", "monthly", "flexible"] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** Which of a month's Tuesdays, say. -1 is the last. */
export const NTHS = [1, 2, 3, 4, -1] as const;
export type Nth = (typeof NTHS)[number];

const countUpTo = (max: number, problem: string) =>
  z.int(problem).check(z.minimum(1, problem), z.maximum(max, problem));

/** Repeats are dropped, so a list may be longer than a week. */
const MOST_WEEKDAYS = 31;

export const rhythmSettingsSchema = z.object({
  recurrence: z.enum(RECURRENCES),
  weekdays: listSchema(z.int().check(z.minimum(1), z.maximum(7)), MOST_WEEKDAYS).check(
    z.overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
  ),
  every: z.nullish(countUpTo(LIMITS.everyDays, "badInterval")),
  monthDay: z.nullish(countUpTo(31, "badMonthDay")),
  nth: z.nullish(z.literal(NTHS, "badMonthDay")),
  timesPerWeek: z.nullish(countUpTo(7, "badTimesPerWeek")),
});
export type RhythmSettings = z.infer<typeof rhythmSettingsSchema>;

/** A rhythm and the days between which it runs. */
export const timetableSchema = z.object({
  ...rhythmSettingsSchema.shape,
  firstDay: daySchema,
  lastDay: z.nullish(daySchema),
  /** The occurrence that `every` counts from. It is set by itself, so that edits keep the cycle. */
  cycleFrom: z.nullish(daySchema),
});
export type Timetable = z.infer<typeof timetableSchema>;
