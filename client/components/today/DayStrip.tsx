import { type Day, daysFrom, mondayOf, shiftDay, sundayOf } from "@family-trail/core";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, PanResponder, StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { DayCell } from "./DayCell";
import type { ListScope } from "@/hooks/useShownList";

interface DayStripProps extends ListScope {
  onChoose: (day: Day) => void;
}

export const WEEK_WIDTH = 7 * sizes.touch;
/** Narrower phones have no room for arrows: there a swipe or the header's calendar turns the week. */
const ARROWS_FROM = 390;
const SWIPE = { claim: 14, turn: 50, follow: 0.4 };

/** The shown day's week. */
export function DayStrip({ memberId, day, onChoose }: DayStripProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasArrows = useWindowDimensions().width >= ARROWS_FROM;
  const [drag] = useState(() => new Animated.Value(0));
  // Going back lands on the nearest day, which is the likeliest to have been forgotten.
  const [earlier, later] = [shiftDay(mondayOf(day), -1), shiftDay(sundayOf(day), 1)];

  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > SWIPE.claim + Math.abs(dy),
        onPanResponderMove: (_, { dx }) => drag.setValue(dx * SWIPE.follow),
        onPanResponderTerminate: () => drag.setValue(0),
        onPanResponderRelease: (_, { dx }) => {
          drag.setValue(0);
          if (Math.abs(dx) > SWIPE.turn) onChoose(dx > 0 ? earlier : later);
        },
      }),
    [drag, earlier, later, onChoose],
  );

  return (
    <View style={[styles.strip, !hasArrows && styles.bare]}>
      {hasArrows && (
        <IconButton
          icon="chevron-left"
          label={t("today.days.earlierWeek")}
          color={palette.secondary}
          onPress={() => onChoose(earlier)}
        />
      )}
      <Animated.View
        {...swipe.panHandlers}
        role="radiogroup"
        aria-label={t("today.days.label")}
        style={[
          styles.week,
          hasArrows && styles.betweenArrows,
          { transform: [{ translateX: drag }] },
        ]}
      >
        {daysFrom(mondayOf(day), sundayOf(day)).map((each) => (
          <DayCell
            key={each}
            memberId={memberId}
            day={each}
            chosen={each === day}
            onChoose={onChoose}
          />
        ))}
      </Animated.View>
      {hasArrows && (
        <IconButton
          icon="chevron-right"
          label={t("today.days.laterWeek")}
          color={palette.secondary}
          onPress={() => onChoose(later)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  bare: { paddingHorizontal: spacing.gutter - 2 },
  week: { flex: 1, minWidth: WEEK_WIDTH, flexDirection: "row", userSelect: "none" },
  betweenArrows: { marginHorizontal: (ARROWS_FROM - WEEK_WIDTH) / 2 - sizes.touch },
});
