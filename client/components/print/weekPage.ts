/** A child's week as Schedule lays it out, with each step's picture on every day that it is due. */
import {
  dateInMonth,
  daysFrom,
  linesByMember,
  partOfDay,
  planOn,
  restOn,
  rhythmOf,
  sundayOf,
  weekdayOf,
  type Day,
  type FamilyData,
  type Member,
  type StepLine,
} from "@family-trail/core";
import { t } from "i18next";
import { formatTime, formatWeek, weekdayName } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { rhythmWords } from "@/src/i18n/rhythmWords";
import { emblemOf } from "./emblem";
import { markup } from "./markup";
import { PRINT_INK, type Page } from "./page";

/** More would leave no room for a pencil. */
const MOST_LINES = 26;
/** Heights, in hundredths of the page's width. */
const ROOM_FOR_LINES = 98;
const TALLEST_LINE = 15;
/** Below this the ring moves from under its picture to its side, and the title gets one line less. */
const STACKED = 9;
const ROOMY = 6.6;

function dayHeading(data: FamilyData, child: Member, day: Day) {
  const rest = restOn(data, child.id, day);
  return markup`<th>${weekdayName(weekdayOf(day), "short")} ${dateInMonth(day)}
    ${rest && markup`<small dir="auto">${rest.label || t("album.print.week.rest")}</small>`}</th>`;
}

const isOnList = (mark: StepLine["marks"][number]) =>
  mark === "done" || mark === "open" || mark === "offered";

function stepLine(days: Day[], { step, marks }: StepLine, above?: StepLine) {
  const offeredOn = days[marks.indexOf("offered")];
  const notes = [
    step.timeOfDay && formatTime(step.timeOfDay),
    offeredOn && rhythmWords(rhythmOf(planOn(step, offeredOn))),
  ];
  const cells = marks.map((mark) => {
    if (!isOnList(mark)) return markup`<td>${mark === "resting" && "☾"}</td>`;
    const ring = markup`<i class="${mark}">${mark === "done" && "✓"}</i>`;
    return markup`<td><div><b>${step.picture}</b>${ring}</div></td>`;
  });
  const startsPart = !above || partOfDay(above.step.timeOfDay) !== partOfDay(step.timeOfDay);
  return markup`<tr class="${startsPart && "part"}">
    <th><p dir="auto">${step.title}</p><small>${dotted(...notes)}</small></th>${cells}
  </tr>`;
}

function styleFor(height: number) {
  const stacked = height >= STACKED;
  const picture = stacked ? Math.min(height * 0.42, 6) : Math.min(height * 0.66, 4);
  const ring = stacked ? height * 0.28 : Math.min(height * 0.66, 3.2);
  const titleLines = stacked ? 3 : height >= ROOMY ? 2 : 1;
  return markup`
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  td, th { border: 0.12cqw solid ${PRINT_INK.rule}; overflow: hidden; }
  thead > tr > * { height: 7cqw; border-top: 0; font-size: 2.2cqw; }
  tr > :first-child { width: 30%; border-left: 0; }
  tr > :last-child { border-right: 0; }
  .part > * { border-top: 0.3cqw solid; }
  tbody th { height: ${height}cqw; padding-right: 1cqw; text-align: start;
    font-size: ${Math.min(1.3 + height * 0.08, 2.4)}cqw; line-height: 1.1; }
  th p, small { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
  th p { -webkit-line-clamp: ${titleLines}; }
  small { -webkit-line-clamp: 1; font-size: 0.85em; }
  thead small { -webkit-line-clamp: 2; font-size: 1.5cqw; }
  td { font-size: 2.6cqw; line-height: 1; text-align: center; }
  td div { display: flex; flex-direction: ${stacked ? "column" : "row"}; align-items: center;
    justify-content: center; gap: 0.6cqw; }
  b { font-size: ${picture}cqw; font-weight: normal; line-height: 1.2; white-space: nowrap; overflow: hidden; }
  i { flex: none; width: ${ring}cqw; height: ${ring}cqw; border: 0.25cqw solid; border-radius: 50%;
    font-size: ${ring * 0.8}cqw; font-style: normal; line-height: 1.1; text-align: center; }
  .offered { border-style: dotted; }`;
}

export function weekPage(data: FamilyData, child: Member, monday: Day, today: Day): Page {
  const days = daysFrom(monday, sundayOf(monday));
  const all = (linesByMember(data, days, today).get(child.id) ?? []).filter(({ marks }) =>
    marks.some(isOnList),
  );
  const lines = all.slice(0, MOST_LINES);
  const more = all.length - lines.length;
  const footer = [
    t(lines.length > 0 ? "album.print.week.footer" : "album.print.week.empty"),
    lines.some(({ marks }) => marks.includes("offered")) && t("album.print.week.free"),
    more > 0 && t("album.print.week.more", { count: more }),
  ];
  return {
    title: t("album.print.week.title", { name: child.displayName }),
    subtitle: formatWeek(monday, today),
    emblem: emblemOf(data, child, "standing"),
    body: markup`<table>
      <thead><tr><td></td>${days.map((day) => dayHeading(data, child, day))}</tr></thead>
      <tbody>${lines.map((line, at) => stepLine(days, line, lines[at - 1]))}</tbody>
    </table>`,
    footer: footer.filter(Boolean).join(" "),
    style: styleFor(Math.min(ROOM_FOR_LINES / lines.length, TALLEST_LINE)),
  };
}
