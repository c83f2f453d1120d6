import { type Day, type FamilyData, groupBy, partOfDay, type PartOfDay } from "@family-trail/core";
import { t } from "i18next";
import type { ReactElement } from "react";
import { Fold } from "@/components/ui";
import { usePref } from "@/hooks/usePref";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { nearDayTitle } from "./dayWords";
import { GroupHeading } from "./GroupHeading";
import { useRows } from "./useAgenda";
import type { Row } from "./useTick";

/** Gives a row's element, with its key. */
export type DrawRow = (row: Row) => ReactElement;

/** Rows come in order of time, so the parts of the day do too. */
export function underPartsOfDay(
  rows: Row[],
  steps: FamilyData["steps"],
  drawRow: DrawRow,
  pictures?: Record<PartOfDay, string>,
): ReactElement[] {
  const parts = groupBy(rows, (row) => partOfDay(steps[row.stepId]?.timeOfDay ?? null));
  return [...parts].flatMap(([part, inPart]) => [
    <GroupHeading key={part} title={t(`today.parts.${part}`)} picture={pictures?.[part]} />,
    ...inPart.map(drawRow),
  ]);
}

function underDays(rows: Row[], today: Day, drawRow: DrawRow): ReactElement[] {
  return [...groupBy(rows, (row) => row.date)].flatMap(([date, onDate]) => [
    <GroupHeading
      key={date ?? "undated"}
      title={
        date ? (nearDayTitle(date, today) ?? formatDay(date, "long")) : t("today.parts.anyTime")
      }
    />,
    ...onDate.map(drawRow),
  ]);
}

/** So few start unfolded, lest they be forgotten. A longer pile stays out of sight. */
const FEW_STILL_OPEN = 3;

/** Still open, This week and Later. A closed fold adds only its own line to the list. */
export function useFolds(
  memberId: string | null,
  prefix: string,
  drawRow: DrawRow,
): ReactElement[] {
  const today = useToday();
  const [opened, setOpened] = usePref("folds");
  const scope = { memberId, day: today };
  const folds = [
    { name: "stillOpen", rows: useRows("stillOpen", scope) },
    { name: "thisWeek", rows: useRows("thisWeek", scope) },
    { name: "later", rows: useRows("later", scope) },
  ] as const;

  return folds.flatMap(({ name, rows }) => {
    if (name === "stillOpen" && rows.length === 0) return [];
    const key = `${prefix}.${name}`;
    const open = opened[key] ?? (name === "stillOpen" && rows.length <= FEW_STILL_OPEN);
    const fold = (
      <Fold
        key={key}
        title={t(`today.folds.${name}`)}
        count={rows.length}
        open={open}
        onToggle={() => setOpened((before) => ({ ...before, [key]: !open }))}
      />
    );
    if (!open) return [fold];
    if (rows.length === 0)
      return [fold, <GroupHeading key={`${key}.none`} title={t("today.status.free")} />];
    return [fold, ...underDays(rows, today, drawRow)];
  });
}
