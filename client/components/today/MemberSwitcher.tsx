import { type Day, type Member, membersOf } from "@family-trail/core";
import { t } from "i18next";
import { memo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText, Icon, MemberAvatar, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import type { ListScope } from "@/hooks/useShownList";
import { spoken } from "@/src/i18n/lists";
import { haptic } from "@/src/services/haptics";
import { DayRing, RING_INSET } from "./DayRing";
import { dayStateWords, useDayState } from "./dayState";

interface MemberSwitcherProps extends ListScope {
  onChoose: (memberId: string | null) => void;
}

const RING = 40;
const FACE = RING - RING_INSET;

/** One line of faces, each in the ring of its day. The chosen one has its name beside it. */
export function MemberSwitcher({ memberId, day, onChoose }: MemberSwitcherProps) {
  const members = useFamily(membersOf);
  const scroller = useRef<ScrollView>(null);
  // In a large family, the person last shown may lie beyond the edge.
  const [x] = useState(() => members.findIndex(({ id }) => id === memberId) * sizes.touch);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={() =>
        scroller.current?.scrollTo({ x: Math.max(x - sizes.touch, 0), animated: false })
      }
    >
      <View role="radiogroup" aria-label={t("today.whoseList")} style={styles.choices}>
        {[null, ...members].map((member) => (
          <Choice
            key={member?.id ?? "everyone"}
            chosen={(member?.id ?? null) === memberId}
            {...{ member, day, onChoose }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface ChoiceProps extends Pick<MemberSwitcherProps, "onChoose"> {
  member: Member | null;
  day: Day;
  chosen: boolean;
}

const Choice = memo(function Choice({ member, day, chosen, onChoose }: ChoiceProps) {
  const palette = usePalette();
  const memberId = member?.id ?? null;
  const state = useDayState({ memberId, day });
  return (
    <Touchable
      role="radio"
      aria-label={spoken(member?.displayName ?? t("today.everyone"), dayStateWords(state))}
      aria-checked={chosen}
      onPress={() => {
        haptic("select");
        onChoose(memberId);
      }}
      style={[
        styles.choice,
        chosen && [styles.chosen, { backgroundColor: palette.tint, borderColor: palette.accent }],
      ]}
    >
      <DayRing state={state} size={RING}>
        {memberId ? (
          <MemberAvatar memberId={memberId} size={FACE} />
        ) : (
          <View style={[styles.everyone, { backgroundColor: palette.everyone }]}>
            <Icon name="users" size={17} color={palette.onMember} />
          </View>
        )}
      </DayRing>
      {chosen && (
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {member?.displayName ?? t("today.all")}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  choices: { flexDirection: "row", alignItems: "center", paddingStart: spacing.lg },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    padding: (sizes.touch - RING) / 2,
    borderRadius: radii.pill,
  },
  chosen: { gap: spacing.xs, marginHorizontal: 1, paddingEnd: 9, borderWidth: 1.5 },
  everyone: {
    width: FACE,
    height: FACE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  name: { maxWidth: 110 },
});
