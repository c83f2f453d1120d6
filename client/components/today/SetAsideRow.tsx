import { type Day, moveRow, setSkipped } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Emoji } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { dotted } from "@/src/i18n/lists";
import { selectFamily } from "@/src/store/selectors";
import { dayWord } from "./dayWords";
import { useEditWithUndo } from "./useEditWithUndo";
import type { Row } from "./useRow";
import { whereRowIs } from "./whereWords";

interface SetAsideRowProps {
  /** A moved row has the date that it went to. */
  row: Row;
  day: Day;
  lead?: string;
}

/** A step that "Not today" or a move took off a day's list. */
export function SetAsideRow({ row: { stepId, date }, day, lead }: SetAsideRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const textScale = useTextScale();
  const store = useAppStore();
  const step = useFamily((data) => data.steps[stepId]);
  const make = useEditWithUndo();
  if (!step || !date) return null;
  const { title } = step;
  const isMoved = date !== day;
  const putBack = () =>
    make(
      isMoved
        ? moveRow(selectFamily(store.getState()), step, date, day)
        : setSkipped(stepId, day, false),
      (after) => whereRowIs(after, stepId, day, today),
    );
  return (
    <View style={[styles.row, { borderColor: palette.border }]}>
      <Emoji size={20}>{step.picture}</Emoji>
      <AppText tone="secondary" style={[styles.title, { flexBasis: 100 * textScale }]}>
        {dotted(lead, title, isMoved && t("today.row.movedTo", { when: dayWord(date, today) }))}
      </AppText>
      <Button
        compact
        variant="quiet"
        label={t("today.setAside.putBack")}
        aria-label={t("today.setAside.putBackLabel", { title })}
        onPress={putBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: radii.md,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: spacing.xs },
});
