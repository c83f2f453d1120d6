import { type Day, isFlexibleRow, restOn } from "@family-trail/core";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText, IconButton, MemberAvatar, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";
import { AllDoneButton } from "./AllDoneButton";
import { dayStateWords, isAllDone, useDayState } from "./dayState";
import { ITEM_GAP } from "./ItemList";
import { PictureLine } from "./PictureLine";
import { type Row, tickOf } from "./useRow";

interface PersonHeadingProps {
  memberId: string;
  day: Day;
  rows: Row[];
  /** Makes the heading a way to that person's list, with the pictures of what is left. */
  onChoose?: (memberId: string) => void;
  onAdd?: (memberId: string) => void;
}

/** Whose steps follow, and how their day stands. An earlier day can be ticked as a whole. */
export function PersonHeading({ memberId, day, rows, onChoose, onAdd }: PersonHeadingProps) {
  const state = useDayState({ memberId, day });
  const left = useFamily(
    (data) => rows.filter((row) => !tickOf(data, row) && !isFlexibleRow(data, row)),
    shallowEqual,
  );
  const palette = usePalette();
  const today = useToday();
  const stacked = useLargeText();
  const name = useFamily((data) => data.members[memberId]?.displayName);
  const restLabel = useFamily((data) => restOn(data, memberId, day)?.label);
  const count = state.total - state.done;
  const status =
    day === today && count > 0
      ? t("today.status.left", { count })
      : (state.total === 0 && restLabel) || dayStateWords(state);

  const person = (
    <>
      <MemberAvatar memberId={memberId} size={28} />
      <View style={stacked ? styles.stacked : styles.words}>
        <AppText
          variant="bodyStrong"
          role="heading"
          aria-level={2}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {name}
        </AppText>
        <AppText
          variant="caption"
          tone={isAllDone(state) ? "accent" : "secondary"}
          numberOfLines={1}
          style={count > 0 ? styles.whole : styles.shrinking}
        >
          {status}
        </AppText>
      </View>
      {day === today && !stacked && <PictureLine rows={left} />}
    </>
  );

  return (
    <View testID="person-heading" style={[styles.heading, !stacked && styles.tight]}>
      {onChoose ? (
        <Touchable
          role="button"
          aria-label={spoken(t("today.listOf", { name }), status)}
          onPress={() => onChoose(memberId)}
          style={styles.person}
        >
          {person}
        </Touchable>
      ) : (
        <View style={styles.person}>{person}</View>
      )}
      {day < today ? (
        <AllDoneButton
          rows={rows}
          label={t(stacked ? "today.allDone.part" : "today.allDone.day")}
          what={spoken(name, formatDay(day, "long"))}
        />
      ) : (
        onAdd && (
          <View style={styles.add}>
            <IconButton
              icon="plus"
              color={palette.accentStrong}
              label={t("today.add.openFor", { name })}
              onPress={() => onAdd(memberId)}
            />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center" },
  tight: { marginVertical: -ITEM_GAP },
  person: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  words: { flexShrink: 1, flexDirection: "row", alignItems: "baseline", gap: 6 },
  stacked: { flex: 1 },
  shrinking: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  add: { marginEnd: -spacing.xs },
});
