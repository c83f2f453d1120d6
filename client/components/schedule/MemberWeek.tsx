import {
  type Day,
  type FamilyData,
  groupBy,
  isSameValue,
  type MemberBlock,
  type PartOfDay,
  restOn,
  type StepLine,
  weekdayOf,
} from "@family-trail/core";
import { t } from "i18next";
import { Fragment, memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, MemberAvatar } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { formatTime, weekdayName } from "@/src/i18n/dates";
import { dotted, formatList, spoken } from "@/src/i18n/lists";
import { GridLine } from "./GridLine";
import { GRID_INSETS } from "./useGridLayout";

interface MemberWeekProps extends MemberBlock {
  days: Day[];
  today: Day;
  /** Left out for those who may only look. */
  onEdit?: (stepId: string, date?: Day) => void;
}

const PART_PICTURES: Record<PartOfDay, string> = {
  morning: "☀️",
  afternoon: "⛅",
  evening: "🌙",
  anyTime: "🕒",
};

/** "Fri – Sun", or "Mon and Thu". */
function daysInWords(days: Day[]): string {
  const weekdays = days.map(weekdayOf);
  const names = weekdays.map((weekday) => weekdayName(weekday, "short"));
  const isRun =
    weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) < weekdays.length;
  return isRun ? t("common.range", { from: names[0], to: names.at(-1) }) : formatList(names);
}

function restsInWords(data: FamilyData, memberId: string, days: Day[]): string {
  const rested = days.filter((day) => restOn(data, memberId, day));
  const byLabel = groupBy(
    rested,
    (day) => restOn(data, memberId, day)?.label ?? t("schedule.marks.resting"),
  );
  return spoken(
    ...[...byLabel].map(([label, own]) => t("schedule.rest", { label, days: daysInWords(own) })),
  );
}

function stepLabel({ step, marks }: StepLine): string {
  const planned = marks.flatMap((mark, index) =>
    mark === "done" || mark === "open" || mark === "offered" ? weekdayName(index + 1) : [],
  );
  const days = planned.length === marks.length ? t("schedule.everyDay") : formatList(planned);
  return spoken(step.title, days, step.timeOfDay && formatTime(step.timeOfDay));
}

/** A tick draws again only the block that it is in. */
const isSameWeek = (a: MemberWeekProps, b: MemberWeekProps) =>
  a.onEdit === b.onEdit && isSameValue(a, b);

export const MemberWeek = memo(function MemberWeek({
  member,
  lines,
  days,
  today,
  onEdit,
}: MemberWeekProps) {
  const [openParts, setOpenParts] = useState<Partial<Record<PartOfDay, boolean>>>({});
  const rests = useFamily((data) => restsInWords(data, member.id, days));
  const shared = { color: member.color, days, today };
  const stepLine = (line: StepLine, isInFold: boolean) => (
    <GridLine
      key={line.step.id}
      {...shared}
      picture={line.step.picture}
      title={line.step.title}
      label={stepLabel(line)}
      marks={line.marks}
      isInFold={isInFold}
      onPress={onEdit && ((day) => onEdit(line.step.id, day))}
    />
  );
  return (
    <View role="group" aria-label={member.displayName}>
      <View style={[styles.member, GRID_INSETS]}>
        <MemberAvatar memberId={member.id} size={26} />
        <AppText variant="bodyStrong" role="heading" aria-level={2} style={styles.words}>
          {member.displayName}
        </AppText>
        {!!rests && (
          <AppText variant="caption" tone="secondary" style={styles.words}>
            {rests}
          </AppText>
        )}
      </View>
      {lines.map((line) => {
        if ("step" in line) return stepLine(line, false);
        const { part, marks } = line;
        const [name, count] = [t(`schedule.parts.${part}`), line.lines.length];
        const isOpen = !!openParts[part];
        return (
          <Fragment key={part}>
            <GridLine
              {...shared}
              picture={PART_PICTURES[part]}
              title={dotted(name, String(count))}
              label={t("schedule.folded", { name, count })}
              marks={marks}
              isOpen={isOpen}
              onPress={() => setOpenParts({ ...openParts, [part]: !isOpen })}
            />
            {isOpen && line.lines.map((each) => stepLine(each, true))}
          </Fragment>
        );
      })}
    </View>
  );
}, isSameWeek);

const styles = StyleSheet.create({
  member: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  words: { flexShrink: 1 },
});
