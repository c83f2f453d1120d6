import {
  type Day,
  extraRow,
  type FamilyData,
  isOnceStep,
  isSkippedOn,
  movedTo,
  moveRow,
  occurrenceOn,
  onceOccurrence,
  setSkipped,
  type Step,
  type Undoable,
} from "@family-trail/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { dayWord } from "./dayWords";
import { HandOver } from "./HandOver";
import { daysToMoveTo, MoveTo } from "./MoveTo";
import { type Said, useEditWithUndo } from "./useEditWithUndo";
import { useTickRows } from "./useTickRows";
import { whereRowIs } from "./whereWords";

interface OnlyThisDayProps {
  stepId: string;
  date: Day | null;
  /** Also lets a hand-over last "From now on". A form with an owner field of its own leaves it out. */
  offersForGood?: boolean;
  /** Called after an edit, which has shown its own toast with Undo. */
  onDone: () => void;
  /** More rows, which make way while a day or a person is being chosen. */
  children?: ReactNode;
}

function stepOnDay(data: FamilyData, step: Step, date: Day | null, today: Day) {
  const row = onceOccurrence(data, step, today) ?? occurrenceOn(data, step, date ?? today);
  const isOpen = !!row && !row.tick;
  const isSkipped = !!date && !row?.tick && isSkippedOn(data, step, date);
  const wentTo = date && !row ? movedTo(data, step.id, date) : null;
  const extra = date && date <= today && !isSkipped && !wentTo ? extraRow(data, step, date) : null;
  return { row, isOpen, isSkipped, wentTo, extra };
}

/** Whether `OnlyThisDay` would offer anything for a recurring step. */
export function hasDayChoices(data: FamilyData, step: Step, date: Day, today: Day): boolean {
  const { isOpen, isSkipped, wentTo, extra } = stepOnDay(data, step, date, today);
  return isOpen || isSkipped || !!wentTo || !!extra;
}

/** What an adult can do to a step on one day, as rows for a sheet or a form. */
export function OnlyThisDay(props: OnlyThisDayProps) {
  const { stepId, offersForGood, onDone, children } = props;
  const { t } = useTranslation();
  const today = useToday();
  const data = useFamily((all) => all);
  const make = useEditWithUndo();
  const tick = useTickRows();
  const [page, setPage] = useState<"move" | "hand" | null>(null);
  const step = data.steps[stepId];
  if (!step) return null;

  const once = isOnceStep(step);
  const date = once ? step.dueDate : (props.date ?? today);
  const { row, isOpen, isSkipped, wentTo, extra } = stepOnDay(data, step, date, today);

  function finish(edit: Undoable, said: Said = (after) => whereRowIs(after, stepId, date, today)) {
    if (!make(edit, said)) return;
    setPage(null);
    onDone();
  }
  const move = (from: Day | null, to: Day) =>
    finish(moveRow(data, step, from, to), (after) => whereRowIs(after, stepId, to, today));

  if (page && row) {
    return (
      <>
        {page === "move" ? (
          <MoveTo step={step} row={row} onMove={(to) => move(date, to)} />
        ) : (
          <HandOver {...{ step, row, offersForGood }} onHand={finish} />
        )}
        <Button compact variant="quiet" label={t("common.cancel")} onPress={() => setPage(null)} />
      </>
    );
  }
  return (
    <>
      {isOpen && date && !isSkipped && (!once || date >= today) && (
        <ListRow
          icon="skip-forward"
          title={t(date === today ? "today.menu.notToday" : "today.menu.notThisDay")}
          detail={t(once ? "today.menu.skipOnceDetail" : "today.menu.skipDetail")}
          end={null}
          onPress={() => finish(setSkipped(stepId, date, true))}
        />
      )}
      {date && (wentTo || (isSkipped && (!once || date >= today))) && (
        <ListRow
          icon="corner-up-left"
          title={t("today.setAside.putBack")}
          detail={
            wentTo
              ? t("today.menu.wasMoved", { when: dayWord(wentTo, today) })
              : t("today.menu.wasSkipped", { when: dayWord(date, today) })
          }
          end={null}
          onPress={() => (wentTo ? move(wentTo, date) : finish(setSkipped(stepId, date, false)))}
        />
      )}
      {isOpen && once && date !== today && (
        <ListRow
          icon="sun"
          title={t("today.menu.doToday")}
          end={null}
          onPress={() => move(date, today)}
        />
      )}
      {isOpen && daysToMoveTo(data, step, date, today).length > 0 && (
        <ListRow
          icon="calendar"
          title={t("today.menu.move")}
          detail={once ? undefined : t("today.menu.moveDetail")}
          onPress={() => setPage("move")}
        />
      )}
      {row && (isOpen || (offersForGood && !once)) && (
        <ListRow
          icon="user-check"
          title={t("today.menu.hand")}
          detail={isOpen && offersForGood && !once ? t("today.menu.handDetail") : undefined}
          onPress={() => setPage("hand")}
        />
      )}
      {date && extra && (
        <ListRow
          icon="star"
          title={t("today.extra.title")}
          detail={t("today.extra.why", { when: dayWord(date, today) })}
          end={null}
          onPress={() => {
            const said = t("today.extra.toast", { title: step.title, when: dayWord(date, today) });
            if (tick([extra], said)) onDone();
          }}
        />
      )}
      {children}
    </>
  );
}
