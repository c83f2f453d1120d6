import type { Day, WeekMarks } from "@family-trail/core";
import { t } from "i18next";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji, Icon, Touchable } from "@/components/ui";
import type { TouchableProps } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { formatDay } from "@/src/i18n/dates";
import { spoken } from "@/src/i18n/lists";
import { MarkStrip } from "./MarkStrip";
import { GRID_INSETS, useGridLayout } from "./useGridLayout";

interface GridLineProps {
  picture: string;
  title: string;
  /** What a screen reader says for the title. */
  label: string;
  marks: WeekMarks;
  color: string;
  days: Day[];
  today: Day;
  /** Given for a line that folds others. */
  isOpen?: boolean;
  isInFold?: boolean;
  /** With a day for a cell, and without one for the title. Left out for those who may only look. */
  onPress?: (day?: Day) => void;
}

/** A button for those who may act, and plain words for the others. */
function Part({
  onPress,
  ...rest
}: Omit<TouchableProps, "role" | "onPress"> & { onPress?: () => void; children?: ReactNode }) {
  return onPress ? (
    <Touchable role="button" onPress={onPress} {...rest} />
  ) : (
    <View accessible role="group" {...rest} />
  );
}

export function GridLine(props: GridLineProps) {
  const { picture, title, label, marks, color, days, today, isOpen, isInFold, onPress } = props;
  const palette = usePalette();
  const { cellWidth, isStacked } = useGridLayout();
  const placeOf = (index: number) => [styles.cell, { start: index * cellWidth, width: cellWidth }];
  return (
    <View
      testID="schedule-line"
      style={[
        styles.line,
        GRID_INSETS,
        !isStacked && styles.beside,
        { borderColor: palette.border },
      ]}
    >
      <Part
        aria-label={label}
        aria-expanded={isOpen}
        onPress={onPress && (() => onPress())}
        style={[styles.head, !isStacked && styles.fill, isInFold && styles.inFold]}
      >
        <Emoji size={16}>{picture}</Emoji>
        <AppText
          variant={isOpen === undefined ? "caption" : "label"}
          numberOfLines={isStacked ? undefined : 2}
          style={styles.title}
        >
          {title}
        </AppText>
        {isOpen !== undefined && (
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={14} color={palette.secondary} />
        )}
      </Part>
      <View style={[styles.cells, { width: 7 * cellWidth }]}>
        {days.includes(today) && (
          <View style={[placeOf(days.indexOf(today)), { backgroundColor: palette.tintSoft }]} />
        )}
        <MarkStrip marks={marks} color={color} cellWidth={cellWidth} />
        {days.map((day, index) => {
          const mark = marks[index];
          return (
            mark && (
              <Part
                key={day}
                aria-label={spoken(formatDay(day, "long"), title, t(`schedule.marks.${mark}`))}
                onPress={onPress && (() => onPress(day))}
                style={placeOf(index)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: StyleSheet.hairlineWidth },
  beside: { flexDirection: "row" },
  fill: { flex: 1 },
  head: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingEnd: 2,
  },
  inFold: { paddingStart: spacing.md },
  title: { flexShrink: 1 },
  cells: { minHeight: sizes.touch, justifyContent: "center", marginStart: "auto" },
  cell: { position: "absolute", top: 0, bottom: 0 },
});
