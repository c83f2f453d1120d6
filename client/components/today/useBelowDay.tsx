import { compareText, type Day, groupBy } from "@family-trail/core";
import { t } from "i18next";
import type { ReactElement } from "react";
import { Fold } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { dayTitle } from "./dayWords";
import { GroupHeading } from "./GroupHeading";
import { type PlanActions, PlanButtons } from "./PlanButtons";
import { SkippedRow } from "./SkippedRow";
import { StepRow } from "./StepRow";
import type { Lists } from "./useLists";
import { type Row, rowKey } from "./useRow";

const FOLDS = ["stillOpen", "thisWeek", "later"] as const;

/** So few start unfolded, lest they be forgotten. A longer pile stays out of sight. */
const FEW_STILL_OPEN = 3;

/** Sorts after every date. */
const UNDATED = "~";

function underDays(rows: Row[], today: Day, drawRow: (row: Row) => ReactElement) {
  return [...groupBy(rows, (row) => row.date ?? UNDATED)]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([date, onDate]) => [
      <GroupHeading
        key={date}
        title={date === UNDATED ? t("today.parts.anyTime") : dayTitle(date, today)}
      />,
      ...onDate.map(drawRow),
    ]);
}

/** The items that follow a day's own rows. A closed fold adds only its own line. */
export function useBelowDay(
  { memberId, day }: ListScope,
  lists: Lists,
  actions?: PlanActions,
): ReactElement[] {
  const today = useToday();
  const members = useFamily((data) => data.members);
  const [opened, setOpened] = usePref("folds");
  const ownerOf = (row: Row) => (memberId ? undefined : members[row.ownerId]?.displayName);
  const drawRow = (row: Row) => (
    <StepRow key={rowKey(row)} row={row} lead={ownerOf(row)} onMenu={actions?.onMenu} />
  );

  function fold(name: (typeof FOLDS)[number]) {
    const rows = lists[name];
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

  const setAside = lists.skipped.map((row) => (
    <SkippedRow key={`skipped:${rowKey(row)}`} row={row} lead={ownerOf(row)} />
  ));
  return [
    ...(actions ? [<PlanButtons key="plan" memberId={memberId} {...actions} />] : []),
    ...(actions ? titled(t("today.skipped.title"), setAside) : []),
    ...(day === today ? FOLDS.flatMap(fold) : []),
  ];
}

const titled = (title: string, items: ReactElement[]) =>
  items.length > 0 ? [<GroupHeading key={title} title={title} />, ...items] : [];
