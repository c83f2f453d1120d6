import { finishGoal } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LostTexts } from "@/components/sync/LostTextCard";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";
import type { Trail } from "@/components/trail/useTrail";
import { AppText, Button, ListRow, Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { useMayPlan } from "./useMayPlan";

/** What follows a goal's steps: adding one, finishing early, its target date and the adults' notes. */
export function GoalAbout({ trail, onFinish }: { trail: Trail; onFinish: () => void }) {
  const { t } = useTranslation();
  const { goalId, title, status, total } = trail;
  const navigation = useNavigation();
  const mayPlan = useMayPlan();
  const make = useEditWithUndo();
  const today = useToday();
  const goal = useFamily((data) => data.goals[goalId]);
  const aim = status === "active" && goal?.targetDate;
  return (
    <>
      {mayPlan && status !== "archived" && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="plus"
            label={t("goals.detail.addStep")}
            onPress={() => navigation.navigate("StepEditor", { goalId })}
            style={styles.button}
          />
          {status === "active" && total > 0 && (
            <Button
              variant="secondary"
              icon="award"
              label={t("goals.finish.action")}
              aria-label={t("goals.finish.spoken")}
              onPress={() =>
                make(finishGoal(goalId, true), t("goals.finish.done", { title })) && onFinish()
              }
              style={styles.button}
            />
          )}
        </View>
      )}
      {!mayPlan && total === 0 && (
        <AppText tone="secondary">{t("goals.detail.noStepsForChild")}</AppText>
      )}
      {!!aim && (
        <ListRow
          icon="calendar"
          title={t(aim < today ? "goals.detail.aimPassed" : "goals.detail.aim", {
            day: formatDay(aim, "full"),
          })}
        />
      )}
      {mayPlan && !!goal?.notes && (
        <Section title={t("goals.detail.notes")}>
          <AppText>{goal.notes}</AppText>
        </Section>
      )}
      {mayPlan && <LostTexts about={{ goalId }} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
