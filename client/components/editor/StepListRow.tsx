import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Emoji, Icon, IconButton, RowText, Touchable } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { planSummary } from "./planWords";
import type { StepOutline } from "./stepValues";

interface StepListRowProps {
  step: StepOutline;
  lifted: boolean;
  grip?: ViewProps;
  /** Shows buttons that move the row, in place of the grip and the bin. */
  arrows?: { first: boolean; last: boolean; move: (by: 1 | -1) => void };
  onEdit: () => void;
  onDelete: () => void;
}

export function StepListRow({ step, lifted, grip, arrows, onEdit, onDelete }: StepListRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const largeText = useLargeText();
  const ownerName = useFamily((data) => data.members[step.plan.ownerId]?.displayName ?? "");
  const { title, picture, milestone } = step.fields;
  const summary = planSummary({ ...step.fields, ownerName, plan: step.plan, today });
  const plan = milestone ? t("editor.steps.milestone", { plan: summary }) : summary;
  const colors = {
    backgroundColor: palette.raised,
    borderColor: lifted ? palette.accent : palette.border,
  };
  const gripped = grip && !arrows;

  return (
    <View style={[styles.row, colors, lifted ? shadows.floating : shadows.soft]}>
      {gripped && (
        <View {...grip} aria-hidden testID="step-grip" style={styles.grip}>
          <Icon name="menu" size={18} color={palette.outline} />
        </View>
      )}
      <Touchable
        role="button"
        aria-label={t("editor.steps.edit", { title, plan })}
        onPress={onEdit}
        style={[styles.body, !gripped && styles.inset]}
      >
        {!largeText && <Emoji>{picture}</Emoji>}
        <RowText title={title} detail={plan} />
      </Touchable>
      {arrows ? (
        <>
          <IconButton
            icon="arrow-up"
            label={t("editor.steps.up", { title })}
            disabled={arrows.first}
            onPress={() => arrows.move(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("editor.steps.down", { title })}
            disabled={arrows.last}
            onPress={() => arrows.move(1)}
          />
        </>
      ) : (
        <IconButton
          icon="trash-2"
          color={palette.secondary}
          label={t("editor.steps.delete", { title })}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  grip: {
    width: sizes.touch,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
    userSelect: "none",
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.md,
  },
  inset: { paddingStart: spacing.md },
});
