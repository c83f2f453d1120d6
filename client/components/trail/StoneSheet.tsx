import { cheersOn, dayDone, type Step, type Tick } from "@family-trail/core";
import { storyOf } from "@family-trail/core/trail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { CheerButton } from "@/components/cheers/CheerButton";
import { AppText, Emoji, ListRow, MemberAvatar, Notice, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useLargeText } from "@/hooks/useTextScale";
import { formatDay } from "@/src/i18n/dates";
import { OwnerAvatar } from "./OwnerAvatar";
import { useNameOf } from "./useNameOf";
import type { Trail } from "./useTrail";

interface StoneSheetProps {
  trail: Trail;
  place: number;
  onClose: () => void;
}

function StoneFacts({ step, tick }: { step: Step; tick: Tick }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const cheers = useFamily((data) => cheersOn(data, tick), shallowEqual);
  const largeText = useLargeText();
  const cheer = <CheerButton stepId={tick.stepId} memberId={tick.memberId} date={tick.date} />;
  const day = formatDay(dayDone(step, tick), "long");
  return (
    <>
      <ListRow
        start={<OwnerAvatar memberId={tick.memberId} />}
        title={nameOf(tick.memberId)}
        detail={
          tick.byMemberId === tick.memberId
            ? day
            : t("trail.sheet.tickedBy", { day, name: nameOf(tick.byMemberId) })
        }
        end={!largeText && cheer}
      />
      {largeText && <View style={styles.start}>{cheer}</View>}
      {cheers.map(({ fromId, emoji }) => (
        <ListRow
          key={fromId}
          start={<MemberAvatar memberId={fromId} />}
          title={t("trail.sheet.cheerFrom", { name: nameOf(fromId) })}
          end={<Emoji>{emoji}</Emoji>}
        />
      ))}
      {cheers.length === 0 && <AppText tone="secondary">{t("trail.sheet.noCheers")}</AppText>}
    </>
  );
}

/** What a stone was, whose and when, with its cheers. */
export function StoneSheet({ trail: { goalId, look }, place: tapped, onClose }: StoneSheetProps) {
  const { t } = useTranslation();
  const { ticks, flags } = useFamily((data) => storyOf(data, goalId));
  // Follows the tick rather than the place: an untick elsewhere moves later stones back by one.
  const [first] = useState(ticks.at(tapped - 1));
  const place = first ? ticks.indexOf(first) + 1 : 0;
  const tick = place > 0 ? ticks.at(place - 1) : undefined;
  const step = useFamily((data) => tick && data.steps[tick.stepId]);
  if (!tick || !step) return null;

  return (
    <Sheet
      visible
      title={`${step.picture} ${step.title}`.trim()}
      subtitle={t("trail.sheet.place", { place, context: look })}
      onClose={onClose}
    >
      {flags.some((flag) => flag.planted && flag.place === place) && (
        <Notice icon="flag" text={t("trail.flagPlanted", { title: step.title })} />
      )}
      <StoneFacts step={step} tick={tick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: "flex-start" },
});
