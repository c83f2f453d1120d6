import type { Member } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { MemberCard } from "./MemberCard";

interface MemberFiguresProps {
  member: Member;
  streak: number;
  completed: number;
  coming: number;
}

const FIGURE_WIDTH = 70;

export function MemberFigures({ member, streak, completed, coming }: MemberFiguresProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexBasis = FIGURE_WIDTH * useTextScale();
  const figures = [
    { value: streak, label: t("insights.streak") },
    { value: completed, label: t("insights.completed") },
    { value: coming, label: t("insights.coming") },
  ];
  return (
    <MemberCard member={member}>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t("insights.statLabel", { name: member.displayName, value, label })}
            style={[
              styles.figure,
              { flexBasis, backgroundColor: value ? palette.tint : palette.muted },
            ]}
          >
            <AppText variant="title" tone={value ? "accent" : "secondary"}>
              {value}
            </AppText>
            <AppText variant="caption" center>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </MemberCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
});
