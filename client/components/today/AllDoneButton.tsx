import { type FamilyData, isFlexibleRow } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useActor, useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useToday } from "@/hooks/useToday";
import { formatList } from "@/src/i18n/lists";
import { selectFamily } from "@/src/store/selectors";
import { mayTap, type Row, tickOf } from "./useRow";
import { useTickRows } from "./useTickRows";

interface AllDoneButtonProps {
  rows: Row[];
  label: string;
  /** What the rows are, for a screen reader. */
  what: string;
}

/** Ticks what is due among some rows. It does not claim a flexible one, which can be any day. */
export function AllDoneButton({ rows, label, what }: AllDoneButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const store = useAppStore();
  const tick = useTickRows();
  const actor = useActor();
  const today = useToday();
  const openIn = (data: FamilyData) =>
    rows.filter((row) => !tickOf(data, row) && mayTap(data, row, actor, today));
  const dueIn = (data: FamilyData) => openIn(data).filter((row) => !isFlexibleRow(data, row));
  const hasDue = useFamily((data) => dueIn(data).length > 0);

  function tickAll() {
    const data = selectFamily(store.getState());
    const due = dueIn(data);
    const ticked = t("today.allDone.toast", { count: due.length });
    const left = openIn(data).filter((row) => !due.includes(row));
    const titles = formatList(left.map((row) => data.steps[row.stepId]?.title ?? ""));
    const words = { ticked, titles, count: left.length };
    tick(due, left.length > 0 ? t("today.allDone.leavesFlexible", words) : ticked);
  }

  if (!hasDue) return null;
  return (
    <Touchable
      role="button"
      aria-label={t("common.labelled", { label, value: what })}
      onPress={tickAll}
      style={styles.button}
    >
      <Icon name="check-circle" size={16} color={palette.accentStrong} />
      <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
});
