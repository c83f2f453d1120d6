import { awaitedList, type Day, groupBy, movedAwayList, skippedList } from "@family-trail/core";
import { t } from "i18next";
import type { ReactElement } from "react";
import { Fold } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { dayTitle } from "./dayWords";
import { GroupHeading } from "./GroupHeading";
import { ListButtons, type PlanActions } from "./ListButtons";
import { SetAsideRow } from "./SetAsideRow";
import { StepRow } from "./StepRow";
import { useKeptRows } from "./useKeptRows";
import { type Lists, useList } from "./useLists";
import { type Row, rowKey } from "./useRow";

const FOLDS = ["stillOpen", "thisWeek", "later"] as const;

/** So few start unfolded, lest they be forgotten. A longer pile stays out of sight. */
const FEW_STILL_OPEN = 3;

const noRows = () => [];

const without = (rows: Row[], shown: Row[]) =>
  rows.filter((row) => !shown.some((each) => rowKey(each) === rowKey(row)));

const titled = (key: string, title: string, items: ReactElement[]) =>
  items.length > 0 ? [<GroupHeading key={key} title={title} />, ...items] : [];

const underDays = (rows: Row[], today: Day, drawRow: (row: Row) => ReactElement) =>
  [...groupBy(rows, (row) => row.date)].flatMap(([date, onDate]) =>
    titled(
      date ?? "undated",
      date ? dayTitle(date, today) : t("today.parts.anyTime"),
      onDate.map((row) => drawRow(row)),
    ),
  );

/** The items that follow a day's own rows. A closed fold adds only its own line. */
export function useBelowDay(scope: ListScope, lists: Lists, actions?: PlanActions): ReactElement[] {
  const today = useToday();
  const isToday = scope.day === today;
  const members = useFamily((data) => data.members);
  const [opened, setOpened] = usePref("folds");
  const offered = useKeptRows(useList(isToday && actions ? awaitedList : noRows, scope));
  const awaited = without(offered, lists.day);
  const oneMore = without(useKeptRows(lists.oneMore), [...lists.day, ...awaited]);
  const skipped = useList(actions ? skippedList : noRows, scope);
  const movedAway = useList(actions ? movedAwayList : noRows, scope);

  const ownerOf = (row: Row) => (scope.memberId ? undefined : members[row.ownerId]?.displayName);
  const drawRow = (row: Row, date?: string) => (
    <StepRow
      key={rowKey(row)}
      row={row}
      lead={dotted(ownerOf(row), date)}
      onMenu={actions?.onMenu}
    />
  );
  const drawDated = (row: Row) =>
    drawRow(row, row.date && row.date > today ? formatDay(row.date) : undefined);

  function fold(name: (typeof FOLDS)[number]) {
    const rows = without(lists[name], awaited);
    if (name === "stillOpen" && rows.length === 0) return [];
    const key = `today.${name}`;
    const open = opened[key] ?? (name === "stillOpen" && rows.length <= FEW_STILL_OPEN);
    const head = (
      <Fold
        key={key}
        title={t(`today.folds.${name}`)}
        count={rows.length}
        open={open}
        onToggle={() => setOpened((before) => ({ ...before, [key]: !open }))}
      />
    );
    if (!open) return [head];
    if (rows.length > 0) return [head, ...underDays(rows, today, drawRow)];
    return [head, <GroupHeading key={`${key}.none`} title={t("today.status.free")} />];
  }

  const setAside = [...skipped, ...movedAway]
    // A once step that was put off is under Still open.
    .filter((row) => !lists.stillOpen.some(({ stepId }) => stepId === row.stepId))
    .map((row) => (
      <SetAsideRow key={`aside:${rowKey(row)}`} row={row} day={scope.day} lead={ownerOf(row)} />
    ));

  return [
    ...titled(
      "oneMore",
      t("today.groups.oneMore"),
      oneMore.map((row) => drawRow(row)),
    ),
    ...titled("awaited", t("today.groups.awaited"), awaited.map(drawDated)),
    <ListButtons key="buttons" {...scope} actions={actions} />,
    ...titled("setAside", t("today.groups.setAside"), setAside),
    ...(isToday ? FOLDS.flatMap(fold) : []),
  ];
}
