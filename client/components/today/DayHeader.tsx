import { type Day, weekdayOf } from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay, weekdayName } from "@/src/i18n/dates";
import { loadSheet } from "@/src/navigation/loadScreen";
import { TabHeader } from "@/src/navigation/TabHeader";
import { nearDayTitle } from "./dayWords";
import type { ListScope } from "@/hooks/useShownList";

const CalendarSheet = loadSheet("CalendarSheet");

interface DayHeaderProps extends ListScope {
  onChoose: (day: Day) => void;
}

const ROOMY_FROM = 385;

function wordsFor(day: Day, today: Day, isRoomy: boolean) {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const date = formatDay(day, isThisYear ? "brief" : "briefWithYear");
  if (day === today)
    return { title: t("today.dayTitles.today"), pill: isRoomy ? formatDay(day) : date };
  const title =
    isRoomy && isThisYear
      ? (nearDayTitle(day, today) ?? weekdayName(weekdayOf(day)))
      : weekdayName(weekdayOf(day), "short");
  return { title, pill: date };
}

/** The title always names the day shown. Its date pill opens a calendar. */
export function DayHeader({ memberId, day, onChoose }: DayHeaderProps) {
  const palette = usePalette();
  const today = useToday();
  const isRoomy = useWindowDimensions().width / useTextScale() >= ROOMY_FROM;
  const [choosing, setChoosing] = useState(false);
  const { title, pill } = wordsFor(day, today, isRoomy);
  return (
    <>
      <TabHeader
        title={title}
        pill={
          <Touchable
            role="button"
            aria-label={t("today.days.choose", { day: formatDay(day, "long") })}
            onPress={() => setChoosing(true)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: day === today ? palette.muted : palette.note },
              ]}
            >
              <AppText variant="label" maxFontSizeMultiplier={1.2}>
                {pill}
              </AppText>
              <Icon name="chevron-down" size={14} color={palette.secondary} />
            </View>
          </Touchable>
        }
      />
      {choosing && (
        <CalendarSheet {...{ memberId, day, onChoose }} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: "center", borderRadius: radii.pill },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    paddingVertical: 7,
    borderRadius: radii.pill,
  },
});
