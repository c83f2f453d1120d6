import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Emoji } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { dotted } from "@/src/i18n/lists";
import { setSkipped } from "./planEdits";
import type { Row } from "./useTick";
import { useEditWithUndo } from "./useEditWithUndo";

interface SkippedRowProps {
  row: Row;
  lead?: string;
}

/** A step that "Not today" took off the list. */
export function SkippedRow({ row: { stepId, date }, lead }: SkippedRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const textScale = useTextScale();
  const step = useFamily((data) => data.steps[stepId]);
  const make = useEditWithUndo();
  if (!step || !date) return null;
  const { title } = step;
  return (
    <View style={[styles.row, { borderColor: palette.border }]}>
      <Emoji size={20}>{step.picture}</Emoji>
      <AppText tone="secondary" style={[styles.title, { flexBasis: 100 * textScale }]}>
        {dotted(lead, title)}
      </AppText>
      <Button
        compact
        variant="quiet"
        label={t("today.skipped.putBack")}
        aria-label={t("today.skipped.putBackLabel", { title })}
        onPress={() => make(setSkipped(stepId, date, false), t("today.skipped.isBack", { title }))}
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
