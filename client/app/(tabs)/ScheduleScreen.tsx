import {
  groupBy,
  mayMake,
  membersOf,
  currentPlan,
  routineSteps,
  weekdayOf,
} from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, SectionList, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { RoutineRow } from "@/components/schedule/RoutineRow";
import { WeekdayHeader } from "@/components/schedule/WeekdayHeader";
import { TourTarget } from "@/components/tour/TourTarget";
import {
  AppText,
  Chip,
  EmptyState,
  MemberAvatar,
  Screen,
  useBottomClearance,
} from "@/components/ui";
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
  const members = useFamily(membersOf);
  const steps = useFamily(
    useCallback((data) => routineSteps(data, today), [today]),
    shallowEqual,
  );
  const [pickedId, setPickedId] = useState<string | null>(null);

  const routines = useMemo(() => {
    const byOwner = groupBy(steps, (step) => currentPlan(step).ownerId);
    return members
      .map((member) => ({ key: member.id, member, data: byOwner.get(member.id) ?? [] }))
      .filter(({ data }) => data.length > 0);
  }, [members, steps]);
  const picked = routines.find(({ key }) => key === pickedId);
  const shown = picked ? [picked] : routines;
  const edit = useCallback(
    (stepId: string) => navigation.navigate("StepEditor", { stepId }),
    [navigation],
  );
  const header = <TabHeader title={t("common.tabs.Schedule")} />;

  if (routines.length === 0) {
    const plan = {
      label: t("schedule.empty.action"),
      onPress: () => navigation.navigate("TemplatePicker"),
    };
    return (
      <Screen header={header}>
        <TourTarget id="schedule">
          <WeekdayHeader todaysWeekday={weekdayOf(today)} />
          <EmptyState
            icon="calendar"
            title={t("schedule.empty.title")}
            message={t(mayEdit ? "schedule.empty.adult" : "schedule.empty.child")}
            action={mayEdit ? plan : undefined}
          />
        </TourTarget>
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false} padded={false}>
      <View style={styles.top}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label={t("schedule.filter")} style={styles.filter}>
            <Chip
              label={t("schedule.everyone")}
              selected={!picked}
              onPress={() => setPickedId(null)}
            />
            {routines.map(({ key, member }) => (
              <Chip
                key={key}
                label={member.displayName}
                selected={key === picked?.key}
                onPress={() => setPickedId(key)}
              />
            ))}
          </View>
        </ScrollView>
        <View style={styles.gutters}>
          <WeekdayHeader todaysWeekday={weekdayOf(today)} />
        </View>
      </View>
      <SectionList
        key={picked?.key}
        tabIndex={0}
        sections={shown}
        keyExtractor={(step) => step.id}
        stickySectionHeadersEnabled={false}
        windowSize={3}
        contentContainerStyle={[styles.gutters, { paddingBottom: clearance }]}
        renderSectionHeader={({ section: { member } }) => (
          <View style={styles.member}>
            <MemberAvatar memberId={member.id} size={28} />
            <AppText variant="heading" role="heading" aria-level={2} style={styles.name}>
              {member.displayName}
            </AppText>
          </View>
        )}
        renderItem={({ item }) => {
          const row = <RoutineRow step={item} today={today} onEdit={mayEdit ? edit : undefined} />;
          return (
            <View style={styles.row}>
              {item === shown[0]?.data[0] ? <TourTarget id="schedule">{row}</TourTarget> : row}
            </View>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md, paddingVertical: spacing.xs },
  filter: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.gutter },
  gutters: { paddingHorizontal: spacing.gutter },
  member: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  row: { paddingBottom: spacing.sm },
  name: { flex: 1 },
});
