import {
  currentPlan,
  handOverForGood,
  handOverRow,
  isOnceStep,
  membersOf,
  type Occurrence,
  restOn,
  type Step,
  type Undoable,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { Button, Notice } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";

interface HandOverProps {
  step: Step;
  row: Occurrence;
  offersForGood?: boolean;
  /** Without words, the toast says whose list has the row. */
  onHand: (edit: Undoable, said?: string) => void;
}

/** A finished day stays with whoever did it, so then only later days can change hands. */
export function HandOver({ step, row, offersForGood, onHand }: HandOverProps) {
  const { t } = useTranslation();
  const today = useToday();
  const data = useFamily((all) => all);
  const others = membersOf(data).filter((member) => member.id !== row.ownerId);
  const [toId, setToId] = useState(others.length === 1 ? others[0]?.id : undefined);
  const [asked, setAsked] = useState(false);
  const words = { name: others.find(({ id }) => id === toId)?.displayName, title: step.title };
  const once = isOnceStep(step);
  const offersOneDay = !once && !row.tick;
  const isResting = offersOneDay && !!toId && !!restOn(data, toId, row.date ?? today);

  function handOneDay() {
    if (!toId) return setAsked(true);
    onHand(handOverRow(data, step, row.date, toId, today));
  }

  function handForGood() {
    if (!toId) return setAsked(true);
    const said = currentPlan(step).turns ? "today.hand.noMoreTurns" : "today.hand.forGoodToast";
    onHand(handOverForGood(data, step, row.date, toId, today), once ? undefined : t(said, words));
  }

  return (
    <>
      <OwnerPicker
        label={t("today.hand.who")}
        members={others}
        value={toId ?? null}
        onChange={setToId}
        error={asked && !toId ? t("today.hand.pick") : undefined}
      />
      {isResting && <Notice icon="moon" text={t("today.hand.isResting", words)} />}
      {offersOneDay && (
        <Button label={t("today.hand.thisDay")} disabled={isResting} onPress={handOneDay} />
      )}
      {(once || offersForGood) && (
        <Button
          variant={offersOneDay ? "secondary" : "primary"}
          label={t(once ? "today.hand.once" : "today.hand.fromNowOn")}
          onPress={handForGood}
        />
      )}
    </>
  );
}
