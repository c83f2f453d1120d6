import { type Day, isOnce, currentPlan } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { HandOver } from "./HandOver";
import { moveToDay, setSkipped, type Undoable } from "./planEdits";
import { useRowFacts } from "./useRowFacts";
import type { Row } from "./useTick";
import { useEditWithUndo } from "./useEditWithUndo";

interface RowMenuProps {
  row: Row;
  /** The day whose list is shown; a row from Still open is on no day's list. */
  shownDay: Day;
  onRest: (memberId: string) => void;
  onClose: () => void;
}

/** What an adult can do with a row besides ticking it. */
export function RowMenu({ row, shownDay, onRest, onClose }: RowMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const facts = useRowFacts(row);
  const owner = useFamily((data) => data.members[row.ownerId]?.displayName);
  const make = useEditWithUndo();
  const [handing, setHanding] = useState(false);
  if (!facts) return null;

  const { step, goalTitle } = facts;
  const { title, goalId } = step;
  const { date } = row;
  const isOpen = facts.doneOn === null;
  const once = isOnce(currentPlan(step));
  const finish = (edit: Undoable, said: string) => make(edit, said) && onClose();
  const leaving = (go: () => void) => () => {
    onClose();
    go();
  };

  return (
    <Sheet
      visible
      title={title}
      subtitle={dotted(owner, date ? formatDay(date, "long") : t("today.parts.anyTime"))}
      onClose={onClose}
    >
      {handing ? (
        <HandOver row={row} step={step} isOpen={isOpen} onHand={finish} />
      ) : (
        <>
          {isOpen && date !== null && date >= shownDay && (
            <ListRow
              icon="skip-forward"
              title={t(date === today ? "today.menu.notToday" : "today.menu.notThisDay")}
              detail={t("today.menu.skipDetail")}
              end={null}
              onPress={() =>
                finish(setSkipped(step.id, date, true), t("today.menu.skippedToast", { title }))
              }
            />
          )}
          {isOpen && once && date !== today && (
            <ListRow
              icon="sun"
              title={t("today.menu.doToday")}
              end={null}
              onPress={() => finish(moveToDay(step, today), t("today.menu.movedToast", { title }))}
            />
          )}
          {(isOpen || !once) && (
            <ListRow
              icon="user-check"
              title={t("today.menu.hand")}
              detail={isOpen && !once ? t("today.menu.handDetail") : undefined}
              onPress={() => setHanding(true)}
            />
          )}
          <ListRow
            icon="moon"
            title={t("today.menu.rest", { name: owner })}
            onPress={leaving(() => onRest(row.ownerId))}
          />
          <ListRow
            icon="edit-2"
            title={t("today.menu.edit")}
            onPress={leaving(() => navigation.navigate("StepEditor", { stepId: step.id }))}
          />
          <ListRow
            icon="flag"
            title={t("today.menu.openGoal")}
            detail={goalTitle}
            onPress={leaving(() => navigation.navigate("GoalDetail", { goalId }))}
          />
        </>
      )}
    </Sheet>
  );
}
