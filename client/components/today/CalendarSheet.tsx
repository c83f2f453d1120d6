import {
  type Day,
  dayInMonth,
  daysFrom,
  mondayOf,
  monthOf,
  shiftDay,
  sundayOf,
  weekdayOf,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { formatDay, weekdayName } from "@/src/i18n/dates";
import { CELL_TEXT_GROWTH, DayCell } from "./DayCell";
import { WEEK_WIDTH } from "./DayStrip";
import type { ListScope } from "@/hooks/useShownList";

interface CalendarSheetProps extends ListScope {
  onChoose: (day: Day) => void;
  onClose: () => void;
}

const firstOfMonth = (day: Day) => dayInMonth(monthOf(day), 1);

/** A month of the shown list's days, to find one further back. */
export function CalendarSheet({ memberId, day, onChoose, onClose }: CalendarSheetProps) {
  const { t } = useTranslation();
  const [first, setFirst] = useState(firstOfMonth(day));
  const next = firstOfMonth(shiftDay(first, 31));
  const weeks = daysFrom(mondayOf(first), shiftDay(next, -1))
    .filter((each) => weekdayOf(each) === 1)
    .map((monday) => daysFrom(monday, sundayOf(monday)));
  const choose = (chosen: Day) => {
    onClose();
    onChoose(chosen);
  };

  // The arrows are at the foot, where a month with more weeks does not move them.
  const months = (
    <View style={styles.months}>
      <IconButton
        icon="chevron-left"
        label={t("today.days.earlierMonth")}
        onPress={() => setFirst(firstOfMonth(shiftDay(first, -1)))}
      />
      <AppText variant="bodyStrong" center aria-live="polite" style={styles.share}>
        {formatDay(first, "month")}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("today.days.laterMonth")}
        onPress={() => setFirst(next)}
      />
    </View>
  );

  return (
    <Sheet visible title={t("today.days.calendar")} onClose={onClose} footer={months}>
      <View role="radiogroup" aria-label={formatDay(first, "month")} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((each) => (
            <AppText
              key={each}
              variant="caption"
              tone="secondary"
              center
              maxFontSizeMultiplier={CELL_TEXT_GROWTH}
              style={styles.share}
            >
              {weekdayName(weekdayOf(each), "narrow")}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((each) =>
              monthOf(each) === monthOf(first) ? (
                <DayCell
                  key={each}
                  dateOnly
                  memberId={memberId}
                  day={each}
                  chosen={each === day}
                  onChoose={choose}
                />
              ) : (
                <View key={each} style={styles.share} />
              ),
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { width: "100%", minWidth: WEEK_WIDTH, alignSelf: "center", gap: spacing.xs },
  week: { flexDirection: "row" },
  share: { flex: 1, paddingHorizontal: 2 },
  months: { flexDirection: "row", alignItems: "center" },
});
