import { earlyFinishOf, finishGoal } from "@family-trail/core";
import { isUnderWay } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PrintTrailRow } from "@/components/print/PrintTrailRow";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";
import { LookSwitch } from "@/components/trail/LookSwitch";
import type { Trail } from "@/components/trail/useTrail";
import { pauseWords } from "@/components/trail/words";
import { ListRow, Section } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { useMayPlan } from "./useMayPlan";

function TakeBackRow({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const make = useEditWithUndo();
  const goal = useFamily((data) => data.goals[goalId]);
  const finish = goal && earlyFinishOf(goal);
  if (!finish) return null;
  return (
    <ListRow
      icon="corner-up-left"
      title={t("goals.finish.takeBack")}
      detail={t("goals.finish.takeBackDetail", { day: formatDay(finish.from, "dayMonth") })}
      end={null}
      onPress={() => make(finishGoal(goalId, false), t("goals.finish.takenBack"))}
    />
  );
}

/** What can be done with a goal as a whole. */
export function GoalActions({ trail, onPause }: { trail: Trail; onPause: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const underWay = useFamily((data) => isUnderWay(data, trail.goalId, today));
  const mayChange = useMayPlan() && trail.status !== "archived";
  return (
    <Section title={t("goals.detail.thisTrail")}>
      <View>
        {mayChange && <TakeBackRow goalId={trail.goalId} />}
        {mayChange && (underWay || !!trail.pausedThrough) && (
          <ListRow
            icon="pause-circle"
            title={pauseWords(trail) ?? t("goals.pause.action")}
            onPress={onPause}
          />
        )}
        <ListRow
          icon="book-open"
          title={t("album.title", { name: trail.childName })}
          onPress={() => navigation.navigate("Album", { memberId: trail.childId })}
        />
        <PrintTrailRow goalId={trail.goalId} />
        <LookSwitch memberId={trail.childId} />
      </View>
    </Section>
  );
}
