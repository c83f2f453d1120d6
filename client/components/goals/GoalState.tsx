import { awaitedSteps, currentPlan, ownersOf } from "@family-trail/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useUndoable } from "@/components/editor/useUndoable";
import { useNameOf } from "@/components/trail/useNameOf";
import type { Trail } from "@/components/trail/useTrail";
import { Notice } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { formatList } from "@/src/i18n/lists";
import { useMayPlan } from "./useMayPlan";
import { WhatNext } from "./WhatNext";

const SETTLE_MS = 1200;

/** Follows a value after a moment, so that what a tick brings up is not under the next tap. */
function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const wait = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(wait);
  }, [value]);
  return settled;
}

/** What stands over a goal's steps when it is archived, paused, finished or waiting for others. */
export function GoalState({ trail, onPause }: { trail: Trail; onPause: () => void }) {
  const { t } = useTranslation();
  const { goalId, title, childName, pausedThrough, look } = trail;
  const { restoreGoal } = useUndoable();
  const mayPlan = useMayPlan();
  const today = useToday();
  const nameOf = useNameOf();
  const finished = useSettled(trail.status === "completed");
  const awaited = useSettled(useFamily((data) => awaitedSteps(data, goalId, today), shallowEqual));
  const offer = (label: string, onPress: () => void) => (mayPlan ? { label, onPress } : undefined);

  if (trail.status === "archived") {
    const restore = offer(t("goals.detail.restore"), () => restoreGoal({ id: goalId, title }));
    return <Notice icon="archive" text={t("goals.detail.isArchived")} action={restore} />;
  }
  if (pausedThrough) {
    const text = t("goals.pause.notice", { day: formatDay(pausedThrough, "long") });
    return (
      <Notice icon="pause-circle" text={text} action={offer(t("goals.pause.change"), onPause)} />
    );
  }
  if (finished) return mayPlan && <WhatNext trail={trail} />;

  const [first] = awaited;
  if (!first) return null;
  const owners = new Set(awaited.flatMap((step) => ownersOf(currentPlan(step))));
  const words = { name: childName, names: formatList([...owners].map(nameOf)), step: first.title };
  return (
    <Notice
      icon="sun"
      text={t("goals.waiting", { ...words, count: awaited.length, context: look })}
    />
  );
}
