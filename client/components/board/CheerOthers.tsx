import {
  CHEER_EMOJI,
  type CheerEmoji,
  type Day,
  type FamilyData,
  listsFor,
  type Tick,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { GroupHeading } from "@/components/today/GroupHeading";
import { Emoji } from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { CheerCard } from "./CheerCard";
import { ColumnList } from "./ColumnList";
import { CompanionCard } from "./CompanionCard";
import { MultiTouchable } from "./MultiTouchable";

function ticksOfOthers(data: FamilyData, childId: string, day: Day): Tick[] {
  const { today, stillOpen, later } = listsFor(data, null, day);
  // Undated steps, such as milestones, wait under Later even on the day that they are ticked.
  return [...today, ...stillOpen, ...later.filter((row) => row.date === null)]
    .flatMap(({ tick }) => (tick && tick.memberId !== childId ? tick : []))
    .sort((a, b) => a.completedAt - b.completedAt);
}

const keyOf = ({ stepId, memberId, date }: Tick) => `${stepId}:${date}:${memberId}`;

/** What the rest of the family has finished today, latest first. A tap sends the chosen cheer. */
export function CheerOthers({ today, width }: { today: Day; width: number }) {
  const { t } = useTranslation();
  const childId = useViewer().id;
  const [emoji, setEmoji] = useState<CheerEmoji>(CHEER_EMOJI[0]);
  const ticks = useFamily((data) => ticksOfOthers(data, childId, today), shallowEqual);
  // What is finished while the list is open joins its end, where it moves no button.
  const [keysAtOpening] = useState(() => ticks.map(keyOf));
  const isNew = (tick: Tick) => !keysAtOpening.includes(keyOf(tick));
  const inOrder = [...ticks.filter((tick) => !isNew(tick)).reverse(), ...ticks.filter(isNew)];

  const items =
    ticks.length > 0
      ? [
          <GroupHeading key="heading" title={t("child.cheerOthers.title")} />,
          <EmojiChoice key="choice" chosen={emoji} onChoose={setEmoji} width={width} />,
          ...inOrder.map((tick) => <CheerCard key={keyOf(tick)} tick={tick} emoji={emoji} />),
        ]
      : [
          <CompanionCard
            key="none"
            pose="standing"
            title={t("child.cheerOthers.none")}
            detail={t("child.cheerOthers.noneDetail")}
          />,
        ];
  return <ColumnList items={items} />;
}

interface EmojiChoiceProps {
  chosen: CheerEmoji;
  onChoose: (emoji: CheerEmoji) => void;
  width: number;
}

/** In the column itself, since a sheet would cover the other children's steps. */
function EmojiChoice({ chosen, onChoose, width }: EmojiChoiceProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fitsOneLine = width >= CHEER_EMOJI.length * sizes.touch;
  return (
    <View role="radiogroup" style={styles.choice}>
      {CHEER_EMOJI.map((emoji) => (
        <MultiTouchable
          key={emoji}
          role="radio"
          aria-label={t(`cheers.emoji.${emoji}`)}
          aria-checked={emoji === chosen}
          onPress={() => onChoose(emoji)}
          style={[
            styles.emoji,
            !fitsOneLine && styles.third,
            emoji === chosen && { backgroundColor: palette.tint, borderColor: palette.accent },
          ]}
        >
          <Emoji size={24}>{emoji}</Emoji>
        </MultiTouchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", flexWrap: "wrap" },
  emoji: {
    flexGrow: 1,
    height: sizes.touch,
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radii.pill,
  },
  third: { flexBasis: "30%" },
});
