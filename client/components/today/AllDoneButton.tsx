import { tickDraft, tickRefusal, untickDraft } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Icon, showToast, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useActor, useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useToday } from "@/hooks/useToday";
import { haptic } from "@/src/services/haptics";
import { selectFamily } from "@/src/store/selectors";
import type { FamilyData } from "@family-trail/core";
import { type Row, tickOf } from "./useRow";

interface AllDoneButtonProps {
  rows: Row[];
  /** What the rows are, for a screen reader. */
  what: string;
}

/** Ticks what is open among some rows, with one Undo. It stays in place when nothing is. */
export function AllDoneButton({ rows, what }: AllDoneButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const store = useAppStore();
  const commit = useCommit();
  const actor = useActor();
  const today = useToday();
  const openIn = (data: FamilyData) =>
    rows.filter((row) => {
      const step = data.steps[row.stepId];
      const date = row.date ?? today;
      return step && !tickOf(data, row) && !tickRefusal(data, actor, { ...row, step, date }, today);
    });
  const hasOpen = useFamily((data) => openIn(data).length > 0);

  function tickAll() {
    const open = openIn(selectFamily(store.getState()));
    if (!commit(...open.map((row) => tickDraft(row, today)))) return;
    const undo = open.map((row) => untickDraft(selectFamily(store.getState()), row));
    haptic("celebrate");
    showToast(t("today.allDone.toast", { count: open.length }), { undo: () => commit(...undo) });
  }

  if (!hasOpen) return null;
  return (
    <Touchable
      role="button"
      aria-label={t("today.allDone.label", { what })}
      onPress={tickAll}
      style={styles.button}
    >
      <Icon name="check-circle" size={16} color={palette.accentStrong} />
      <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.5}>
        {t("today.allDone.action")}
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
