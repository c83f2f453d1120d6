import type { Day, Member } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, IconButton, MemberAvatar } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { isAllDone } from "./agenda";
import { DayRing, RING_INSET } from "./DayRing";
import { dayStateWords, useDayState } from "./useAgenda";

interface PersonHeadingProps {
  member: Member;
  day: Day;
  /** For a list with no switcher above it. */
  ringed?: boolean;
  onAdd?: (member: Member) => void;
  onChildView?: (member: Member) => void;
}

const AVATAR = 34;

/** Whose steps follow, and how their day stands. */
export function PersonHeading({ member, day, ringed, onAdd, onChildView }: PersonHeadingProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const textScale = useTextScale();
  const state = useDayState({ memberId: member.id, day });
  const name = member.displayName;
  const avatar = <MemberAvatar memberId={member.id} size={AVATAR} />;
  return (
    <View testID="person-heading" style={styles.heading}>
      <View style={[styles.person, { flexBasis: 110 * textScale }]}>
        {ringed ? (
          <DayRing state={state} size={AVATAR + RING_INSET}>
            {avatar}
          </DayRing>
        ) : (
          avatar
        )}
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2} numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            tone={isAllDone(state) ? "accent" : "secondary"}
            numberOfLines={1}
          >
            {dayStateWords(state)}
          </AppText>
        </View>
      </View>
      {onChildView && (
        <Button
          compact
          variant="quiet"
          icon="smile"
          label={t("child.enter")}
          aria-label={t("child.enterFor", { name })}
          onPress={() => onChildView(member)}
          style={styles.childView}
        />
      )}
      {onAdd && (
        <IconButton
          icon="plus"
          color={palette.accentStrong}
          label={t("today.add.openFor", { name })}
          onPress={() => onAdd(member)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginEnd: -spacing.sm,
  },
  person: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  childView: { maxWidth: "100%", paddingHorizontal: spacing.sm, gap: 6 },
});
