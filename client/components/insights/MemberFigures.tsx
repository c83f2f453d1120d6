import { type MemberWeek, streakOf } from "@family-trail/core";
import { useCallback, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { MemberCard } from "./MemberCard";

interface MemberFiguresProps extends Pick<MemberWeek, "member" | "completed" | "steps"> {
  coming: number;
}

const PICTURES_SHOWN = 8;

export function MemberFigures({ member, completed, steps, coming }: MemberFiguresProps) {
  const { t } = useTranslation();
  // A streak can reach back years, so it is counted after the screen has been drawn.
  const today = useDeferredValue(useToday(), "");
  const streak = useFamily(
    useCallback((data) => (today ? streakOf(data, member.id, today) : " "), [member.id, today]),
  );
  const figures = [
    { value: streak, label: t("insights.streak") },
    { value: completed, label: t("insights.completed") },
    { value: coming, label: t("insights.coming") },
  ];
  const pictures = [...new Set(steps.map(({ step }) => step.picture))].slice(0, PICTURES_SHOWN);
  return (
    <MemberCard member={member}>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t("insights.statLabel", { name: member.displayName, value, label })}
          >
            <AppText variant="caption" tone="secondary">
              <AppText variant="bodyStrong" tone={value === 0 ? "secondary" : "accent"}>
                {value}
              </AppText>{" "}
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {pictures.length > 0 && (
        <View style={styles.pictures}>
          {pictures.map((picture) => (
            <Emoji key={picture} size={18}>
              {picture}
            </Emoji>
          ))}
        </View>
      )}
    </MemberCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  pictures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
