import { dayDone, type Look } from "@family-trail/core";
import { cheersOfGoal, storyOf } from "@family-trail/core/trail";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { OwnerAvatar } from "@/components/trail/OwnerAvatar";
import type { OnOpen } from "@/components/trail/TrailSheet";
import { useNameOf } from "@/components/trail/useNameOf";
import { AppText, Button, Emoji, ListRow, Section } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";

interface RecentProps {
  title: string;
  empty: string;
  count: number;
  /** Draws the nth newest. */
  row: (nth: number) => ReactNode;
}

const FIRST_PAGE = 3;
const NEXT_PAGE = 20;

function Recent({ title, empty, count, row }: RecentProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <Section title={title}>
      {count === 0 && <AppText tone="secondary">{empty}</AppText>}
      {Array.from({ length: Math.min(shown, count) }, (_, nth) => row(nth))}
      {count > shown && (
        <Button
          compact
          variant="quiet"
          label={t("goals.detail.showMore")}
          onPress={() => setShown(shown + NEXT_PAGE)}
        />
      )}
    </Section>
  );
}

interface GoalHistoryProps {
  goalId: string;
  look: Look;
  onOpen: OnOpen;
}

/** A goal's completions and the cheers that they received, newest first. */
export const GoalHistory = memo(function GoalHistory({ goalId, look, onOpen }: GoalHistoryProps) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const steps = useFamily((data) => data.steps);
  const ticks = useFamily((data) => storyOf(data, goalId).ticks);
  const cheers = useFamily((data) => cheersOfGoal(data, goalId), shallowEqual);

  function completion(nth: number) {
    const place = ticks.length - nth;
    const tick = ticks.at(place - 1);
    const step = tick && steps[tick.stepId];
    return (
      step && (
        <ListRow
          key={place}
          start={<OwnerAvatar memberId={tick.memberId} size={36} />}
          title={step.title}
          detail={dotted(nameOf(tick.memberId), formatDay(dayDone(step, tick)))}
          onPress={() => onOpen({ stone: place })}
        />
      )
    );
  }

  function cheer(nth: number) {
    const sent = cheers[nth];
    return (
      sent && (
        <ListRow
          key={sent.stepId + sent.date + sent.toId + sent.fromId}
          start={<Emoji size={28}>{sent.emoji}</Emoji>}
          title={t("goals.detail.cheer", { from: nameOf(sent.fromId), to: nameOf(sent.toId) })}
          detail={dotted(steps[sent.stepId]?.title, formatDay(sent.date))}
        />
      )
    );
  }

  return (
    <>
      <Recent
        title={t("goals.detail.completions")}
        empty={t("goals.detail.noCompletions", { context: look })}
        count={ticks.length}
        row={completion}
      />
      <Recent
        title={t("goals.detail.cheers")}
        empty={t("goals.detail.noCheers", { context: look })}
        count={cheers.length}
        row={cheer}
      />
    </>
  );
});
