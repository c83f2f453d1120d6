import { type Member, streakOf } from "@family-trail/core";
import { useCallback, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { MemberCard } from "./MemberCard";

interface MemberFiguresProps {
  member: Member;
  completed: number;
  coming: number;
}

const FIGURE_WIDTH = 70;

export function MemberFigures({ member, completed, coming }: MemberFiguresProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  // A streak can reach back years, so it is counted after the screen has been drawn.
  const today = useDeferredValue(useToday(), "");
  const streak = useFamily(
    useCallback((data) => (today ? streakOf(data, member.id, today) : " "), [member.id, today]),
  );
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
              { flexBasis, backgroundColor: value === 0 ? palette.muted : palette.tint },
            ]}
          >
            <AppText variant="title" tone={value === 0 ? "secondary" : "accent"}>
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
