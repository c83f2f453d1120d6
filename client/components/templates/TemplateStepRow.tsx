import type { Member } from "@family-trail/core";
import { datedStep, type TemplateStep } from "@family-trail/core/templates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { planSummary } from "@/components/editor/planWords";
import { Emoji, MemberAvatar, RowText, Sheet, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";

interface TemplateStepRowProps {
  step: TemplateStep;
  members: Member[];
  ownerId: string;
  onOwnerChange: (memberId: string) => void;
}

export function TemplateStepRow({ step, members, ownerId, onOwnerChange }: TemplateStepRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const largeText = useLargeText();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const { fields, plan } = datedStep(step, ownerId, today);
  const ownerName = members.find(({ id }) => id === ownerId)?.displayName ?? t("templates.aChild");
  const detail = step.milestone
    ? t("templates.milestone", { name: ownerName })
    : planSummary({ ...fields, plan, ownerName, today });
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("templates.stepLabel", { title: step.title, plan: detail })}
        onPress={() => setChoosing(true)}
        style={[styles.row, { backgroundColor: palette.card, borderColor: palette.border }]}
      >
        {!largeText && <Emoji>{step.picture}</Emoji>}
        <RowText title={step.title} detail={detail} />
        {!largeText && <MemberAvatar memberId={ownerId} size={34} />}
      </Touchable>
      <Sheet visible={choosing} title={step.title} onClose={() => setChoosing(false)}>
        <OwnerPicker
          label={t("templates.owner")}
          members={members}
          value={ownerId}
          onChange={(memberId) => {
            onOwnerChange(memberId);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
