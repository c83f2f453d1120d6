import type { Day } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { dayTitle } from "@/components/today/dayWords";
import type { Lists } from "@/components/today/useLists";
import { type Row, rowKey } from "@/components/today/useRow";
import { Button } from "@/components/ui";
import { type ChildDay, PART_PICTURES } from "./childDay";
import { ColumnList } from "./ColumnList";
import { IDLE_MS, useWhileIdle } from "./idleness";
import { NothingNow } from "./NothingNow";
import { PictureFold } from "./PictureFold";
import { StepLine } from "./StepLine";
import { useDrawSteps } from "./useDrawSteps";
import { useOpenAsChild } from "./useOpenAsChild";

interface ChildStepsProps {
  today: Day;
  steps: ChildDay;
  lists: Lists;
  width: number;
  /** On the board, all but the present steps wait behind one fold. */
  foldsTheRest: boolean;
}

type FoldName = "theRest" | "thisWeek" | "later";
const NONE_OPEN: Partial<Record<FoldName, boolean>> = {};

/** A child's day, with what is to be done now on top. */
export function ChildSteps({ today, steps, lists, width, foldsTheRest }: ChildStepsProps) {
  const { t } = useTranslation();
  const draw = useDrawSteps(width);
  const navigation = useNavigation();
  const asChild = useOpenAsChild();
  const [opened, setOpened] = useState(NONE_OPEN);
  useWhileIdle(IDLE_MS.tidy, () => setOpened(NONE_OPEN));

  function fold(name: FoldName, rows: Row[], drawInside: () => ReactElement[]) {
    const open = !!opened[name];
    const onToggle = () => setOpened({ ...opened, [name]: !open });
    return [
      <PictureFold key={name} title={t(`child.folds.${name}`)} {...{ rows, open, onToggle }} />,
      ...(open ? drawInside() : []),
    ];
  }

  function daysAhead(name: "thisWeek" | "later") {
    const dayOf = ({ date }: Row) => (date ? dayTitle(date, today) : t("today.parts.anyTime"));
    if (lists[name].length === 0) return [];
    return fold(name, lists[name], () =>
      lists[name].map((row) => <StepLine key={rowKey(row)} row={row} lead={dayOf(row)} />),
    );
  }

  const present = [
    ...draw(steps.now),
    ...draw(steps.openFromEarlier, { title: t("child.groups.fromEarlier"), picture: "👣" }),
    ...draw(lists.oneMore, { title: t("child.groups.oneMore"), picture: "✨" }),
  ];
  const drawTheRest = () => [
    ...steps.coming.flatMap(({ part, rows }) =>
      draw(rows, { title: t(`today.parts.${part}`), picture: PART_PICTURES[part] }),
    ),
    ...draw(lists.stillOpen, { title: t("today.folds.stillOpen"), picture: "🧺" }),
    ...draw(steps.doneEarlier, { title: t("child.groups.earlier"), picture: "🌅" }),
    ...daysAhead("thisWeek"),
    ...daysAhead("later"),
    <Button
      key="trails"
      variant="secondary"
      icon="map"
      label={t("child.trails")}
      onPress={asChild(() => navigation.navigate("ChildTrails"))}
    />,
  ];
  const theRest = [
    ...steps.coming.flatMap(({ rows }) => rows),
    ...lists.stillOpen,
    ...steps.doneEarlier,
  ];

  return (
    <ColumnList
      items={[
        ...(present.length > 0 ? present : [<NothingNow key="nothing" day={today} />]),
        ...(foldsTheRest ? fold("theRest", theRest, drawTheRest) : drawTheRest()),
      ]}
    />
  );
}
