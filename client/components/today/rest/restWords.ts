import {
  type Day,
  daysBetween,
  earlierDay,
  type NewRest,
  restEndOf,
  shiftDay,
} from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";

export type RestDays = Omit<NewRest, "memberId">;

/** The range of a rest that holds a day or comes next after it. One that is over gives its first. */
export function rangeAround(rest: NewRest, day: Day): Pick<RestDays, "from" | "to"> {
  if (!rest.repeatWeeks) return rest;
  const [period, end] = [7 * rest.repeatWeeks, restEndOf({ ...rest, cancelled: false })];
  const toNext = Math.max(0, Math.ceil(daysBetween(rest.to, day) / period)) * period;
  const shift = shiftDay(rest.from, toNext) > end ? 0 : toNext;
  return { from: shiftDay(rest.from, shift), to: earlierDay(shiftDay(rest.to, shift), end) };
}

export const rangeWords = ({ from, to }: Pick<RestDays, "from" | "to">): string =>
  from === to
    ? formatDay(from)
    : t("today.rest.range", { from: formatDay(from), to: formatDay(to) });

/** "every other week, until Fri 2 Jul", or nothing for a rest that does not repeat. */
export const repeatWords = ({ repeatWeeks, until }: RestDays): string =>
  repeatWeeks
    ? spoken(
        t("today.rest.everyWeeks", { count: repeatWeeks }),
        until && t("today.rest.untilDay", { when: formatDay(until) }),
      )
    : "";
