import { isOnce, membersOf, currentPlan, restOn, type Step } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { Button, Notice } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { handOverDay, handOverForGood, type Undoable } from "./planEdits";
import type { Row } from "./useTick";

interface HandOverProps {
  row: Row;
  step: Step;
  /** A finished day stays with whoever did it, so only later days can change hands. */
  isOpen: boolean;
  onHand: (edit: Undoable, said: string) => void;
}

export function HandOver({ row, step, isOpen, onHand }: HandOverProps) {
  const { t } = useTranslation();
  const today = useToday();
  const data = useFamily((all) => all);
  const others = membersOf(data).filter((member) => member.id !== row.ownerId);
  const [toId, setToId] = useState(others.length === 1 ? others[0]?.id : undefined);
  const [asked, setAsked] = useState(false);
  const name = others.find((member) => member.id === toId)?.displayName;
  const words = { name, title: step.title };
  const { date } = row;
  const once = isOnce(currentPlan(step));
  const isResting = !!toId && !!date && !!restOn(data, toId, date);

  return (
    <>
      <OwnerPicker
        label={t("today.hand.who")}
        members={others}
        value={toId ?? null}
        onChange={setToId}
        error={asked && !toId ? t("today.hand.pick") : undefined}
      />
      {isResting && isOpen && <Notice icon="moon" text={t("today.hand.isResting", words)} />}
      {isOpen && !once && date && (
        <Button
          label={t("today.hand.thisDay")}
          disabled={isResting}
          onPress={() =>
            toId
              ? onHand(handOverDay(data, step, date, toId), t("today.hand.thisDayToast", words))
              : setAsked(true)
          }
        />
      )}
      <Button
        variant={isOpen && !once ? "secondary" : "primary"}
        label={t(once ? "today.hand.once" : "today.hand.fromNowOn")}
        onPress={() =>
          toId
            ? onHand(
                handOverForGood(data, step, row, toId, today),
                t("today.hand.fromNowOnToast", words),
              )
            : setAsked(true)
        }
      />
    </>
  );
}
