import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Trail } from "@/components/trail/useTrail";
import { AppText, Button, ListRow, Section } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { useMayPlan } from "./useMayPlan";

/** What follows a goal's steps: the way to add one, its target date and its notes. */
export function GoalAbout({ trail: { goalId, status, total } }: { trail: Trail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayPlan = useMayPlan();
  const today = useToday();
  const goal = useFamily((data) => data.goals[goalId]);
  const aim = status === "active" && goal?.targetDate;
  return (
    <>
      {mayPlan && status !== "archived" && (
        <Button
          variant="secondary"
          icon="plus"
          label={t("goals.detail.addStep")}
          onPress={() => navigation.navigate("StepEditor", { goalId })}
        />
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
      {!!goal?.notes && (
        <Section title={t("goals.detail.notes")}>
          <AppText>{goal.notes}</AppText>
        </Section>
      )}
    </>
  );
}
