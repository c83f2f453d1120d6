import { dateInMonth, type Day, weekdayOf } from "@family-trail/core";
import { t } from "i18next";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useToday } from "@/hooks/useToday";
import { formatDay, weekdayName } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";
import type { ListScope } from "@/hooks/useShownList";
import { dayStateWords, isAllDone, useDayState } from "./dayState";

interface DayCellProps extends ListScope {
  chosen: boolean;
  /** In a calendar the column's head names the weekday. */
  dateOnly?: boolean;
  onChoose: (day: Day) => void;
}

export const CELL_TEXT_GROWTH = 1.4;

/** A day to go to. A tick marks a finished one, and a small ring an earlier one with steps open. */
export const DayCell = memo(function DayCell({
  chosen,
  dateOnly,
  onChoose,
  ...scope
}: DayCellProps) {
  const palette = usePalette();
  const today = useToday();
  const state = useDayState(scope);
  const { day } = scope;
  const finished = isAllDone(state);
  const ink = chosen ? palette.onAccent : finished ? palette.accentStrong : palette.secondary;
  const ground = {
    backgroundColor: chosen ? palette.accentStrong : finished ? palette.tint : undefined,
    borderColor: day === today ? palette.accentStrong : "transparent",
  };
  const mark = finished
    ? "check"
    : state.resting
      ? "moon"
      : day < today && state.total > 0 && "circle";

  return (
    <Touchable
      role="radio"
      aria-label={spoken(
        formatDay(day, "long"),
        day === today && t("today.days.isToday"),
        dayStateWords(state),
      )}
      aria-checked={chosen}
      onPress={() => onChoose(day)}
      style={styles.cell}
    >
      <View style={[styles.face, ground]}>
        {!dateOnly && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={CELL_TEXT_GROWTH}
            style={[styles.weekday, { color: ink }]}
          >
            {weekdayName(weekdayOf(day), "narrow")}
          </AppText>
        )}
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={CELL_TEXT_GROWTH}
          style={[styles.date, (chosen || day > today) && { color: ink }]}
        >
          {dateInMonth(day)}
        </AppText>
        <View style={styles.mark}>
          {mark && <Icon name={mark} size={mark === "circle" ? 7 : 10} color={ink} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: sizes.touch, paddingHorizontal: 2, borderRadius: radii.sm },
  face: {
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingTop: 2,
    paddingBottom: 1,
    borderWidth: 1.5,
    borderRadius: radii.sm,
  },
  weekday: { fontSize: 12, lineHeight: 15 },
  date: { lineHeight: 19 },
  mark: { height: 10, justifyContent: "center" },
});
