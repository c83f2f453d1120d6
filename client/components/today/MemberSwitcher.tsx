import { type Day, type Member, membersOf } from "@family-trail/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Icon, MemberAvatar, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { spoken } from "@/src/i18n/lists";
import { haptic } from "@/src/services/haptics";
import { DayRing, RING_INSET } from "./DayRing";
import { dayStateWords, type ListScope, useDayState } from "./useAgenda";

interface MemberSwitcherProps extends ListScope {
  onChoose: (memberId: string | null) => void;
}

const RING = 54;
const NARROWEST = 60;
const WIDEST = 80;
const LABEL_GROWTH = 1.4;

/** An even share of the room; or, when not all fit, a width that shows half of one more. */
function choiceWidth(room: number, count: number, narrowest: number): number {
  if (count * narrowest <= room) return Math.min(room / count, Math.max(WIDEST, narrowest));
  return room / (Math.floor(room / narrowest - 0.5) + 0.5);
}

export function MemberSwitcher({ memberId, day, onChoose }: MemberSwitcherProps) {
  const { t } = useTranslation();
  const members = useFamily(membersOf);
  const room = Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.sm;
  const narrowest = NARROWEST * Math.min(useTextScale(), LABEL_GROWTH);
  const width = choiceWidth(room, members.length + 1, narrowest);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={t("today.whoseList")} style={styles.choices}>
        {[null, ...members].map((member) => (
          <Choice
            key={member?.id ?? "everyone"}
            chosen={(member?.id ?? null) === memberId}
            {...{ member, day, width, onChoose }}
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
  width: number;
}

const Choice = memo(function Choice({ member, day, chosen, width, onChoose }: ChoiceProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const memberId = member?.id ?? null;
  const state = useDayState({ memberId, day });
  const name = member?.displayName ?? t("today.everyone");
  return (
    <Touchable
      role="radio"
      aria-label={spoken(name, dayStateWords(state))}
      aria-checked={chosen}
      onPress={() => {
        haptic("select");
        onChoose(memberId);
      }}
      style={[styles.choice, { width }]}
    >
      <DayRing state={state} size={RING}>
        {memberId ? (
          <MemberAvatar memberId={memberId} size={RING - RING_INSET} />
        ) : (
          <View style={[styles.everyone, { backgroundColor: palette.everyone }]}>
            <Icon name="users" size={20} color={palette.onMember} />
          </View>
        )}
      </DayRing>
      <View
        style={[
          styles.name,
          member && styles.withinChoice,
          chosen && { backgroundColor: palette.accentStrong },
        ]}
      >
        <AppText
          variant={chosen ? "label" : "caption"}
          tone={chosen ? "onAccent" : "secondary"}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_GROWTH}
          style={styles.nameText}
        >
          {name}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  choices: { flexDirection: "row", paddingHorizontal: spacing.sm },
  choice: { alignItems: "center", gap: 2, paddingVertical: 2, borderRadius: radii.sm },
  everyone: {
    width: RING - RING_INSET,
    height: RING - RING_INSET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  name: { paddingHorizontal: 7, borderRadius: radii.pill },
  withinChoice: { maxWidth: "100%" },
  nameText: { fontSize: 12.5, lineHeight: 19 },
});
