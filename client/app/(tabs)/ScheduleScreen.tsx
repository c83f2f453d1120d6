import {
  type Day,
  daysBetween,
  daysFrom,
  mayMake,
  mondayOf,
  shiftDay,
  sundayOf,
  weekGrid,
} from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { MemberWeek } from "@/components/schedule/MemberWeek";
import { WeekdayHeader } from "@/components/schedule/WeekdayHeader";
import { TourTarget } from "@/components/tour/TourTarget";
import { EmptyState, Screen, useBottomClearance } from "@/components/ui";
import { WeekStepper } from "@/components/ui/WeekStepper";
import { spacing } from "@/constants/theme";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { TabHeader } from "@/src/navigation/TabHeader";

export function ScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const clearance = useBottomClearance();
  const mayEdit = mayMake(useActor(), "step.edit");
  // Kept as a distance, so that the screen follows into a new week.
  const [daysAhead, setDaysAhead] = useState(0);
  const monday = shiftDay(mondayOf(today), daysAhead);
  const days = useMemo(() => daysFrom(monday, sundayOf(monday)), [monday]);
  const blocks = useFamily(useCallback((data) => weekGrid(data, monday, today), [monday, today]));
  const edit = useCallback(
    (stepId: string, date?: Day) => navigation.navigate("StepEditor", { stepId, date }),
    [navigation],
  );
  const planGoal = {
    label: t("schedule.empty.action"),
    onPress: () => navigation.navigate("TemplatePicker"),
  };

  return (
    <Screen header={<TabHeader title={t("common.tabs.Schedule")} />} scroll={false} padded={false}>
      <View style={styles.weeks}>
        <WeekStepper
          monday={monday}
          today={today}
          onChange={(next) => setDaysAhead(daysBetween(mondayOf(today), next))}
        />
      </View>
      <WeekdayHeader days={days} today={today} />
      <FlatList
        testID="schedule-grid"
        tabIndex={0}
        data={blocks}
        keyExtractor={({ member }) => member.id}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={{ paddingBottom: clearance }}
        renderItem={({ item, index }) => {
          const week = (
            <MemberWeek {...item} days={days} today={today} onEdit={mayEdit ? edit : undefined} />
          );
          return index === 0 ? <TourTarget id="schedule">{week}</TourTarget> : week;
        }}
        ListEmptyComponent={
          <TourTarget id="schedule">
            <EmptyState
              icon="calendar"
              title={t("schedule.empty.title")}
              message={t(mayEdit ? "schedule.empty.adult" : "schedule.empty.child")}
              action={mayEdit ? planGoal : undefined}
            />
          </TourTarget>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  weeks: { paddingHorizontal: spacing.sm },
});
