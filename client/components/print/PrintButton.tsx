import { mondayOf, shiftDay, type Member } from "@family-trail/core";
import { finishedGoals, goalsUnderWay } from "@family-trail/core/album";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { IconButton, Sheet } from "@/components/ui";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatWeek } from "@/src/i18n/dates";
import { colouringPage } from "./colouringPage";
import { finishedPage } from "./finishedPage";
import { PrintRow } from "./PrintRow";
import { weekPage } from "./weekPage";

function Pages({ member }: { member: Member }) {
  const { t } = useTranslation();
  const today = useToday();
  const underWay = useFamily((data) => goalsUnderWay(data, member.id, today), shallowEqual);
  const finished = useFamily((data) => finishedGoals(data, member.id), shallowEqual);
  return (
    <>
      {(["thisWeek", "nextWeek"] as const).map((week, weeksAhead) => {
        const monday = shiftDay(mondayOf(today), weeksAhead * 7);
        return (
          <PrintRow
            key={week}
            icon="calendar"
            title={t(`album.print.${week}`)}
            detail={formatWeek(monday, today)}
            page={(data) => weekPage(data, member, monday, today)}
          />
        );
      })}
      {underWay.map((goal) => (
        <PrintRow
          key={goal.id}
          icon="edit-3"
          title={goal.title}
          detail={t("album.print.toColour")}
          page={(data) => colouringPage(data, member, goal)}
        />
      ))}
      {finished.map((goal) => (
        <PrintRow
          key={goal.id}
          icon="award"
          title={goal.title}
          detail={t("album.print.toKeep")}
          page={(data) => finishedPage(data, member, goal)}
        />
      ))}
    </>
  );
}

/** Offers all of a child's pages. Child view has none, since the system's dialog leads out of the app. */
export function PrintButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (useActor().inChildView) return null;
  return (
    <>
      <IconButton icon="printer" label={t("album.print.open")} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t("album.print.title")}
        subtitle={t("album.print.subtitle")}
        onClose={() => setOpen(false)}
      >
        <Pages member={member} />
      </Sheet>
    </>
  );
}
