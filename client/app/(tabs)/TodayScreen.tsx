import { isAdult } from "@family-trail/core";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { BackToToday } from "@/components/today/BackToToday";
import { DayHeader } from "@/components/today/DayHeader";
import { rowsOfDay } from "@/components/today/dayState";
import { DayStrip } from "@/components/today/DayStrip";
import { EveryoneList } from "@/components/today/EveryoneList";
import { FirstSteps } from "@/components/today/FirstSteps";
import { LockButton } from "@/components/today/LockButton";
import { MemberList } from "@/components/today/MemberList";
import { MemberSwitcher } from "@/components/today/MemberSwitcher";
import { PinnedTrail } from "@/components/today/PinnedTrail";
import { openGoals } from "@/components/today/trailGoal";
import { usePlanSheets } from "@/components/today/usePlanSheets";
import { TourTarget } from "@/components/tour/TourTarget";
import { Screen, useBottomClearance } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useShownList } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";

/** Window heights below which the week strip gives way, and the trail goes beside the switcher. */
const ROOM_FOR = { strip: 700, stacking: 480 };

export function TodayScreen() {
  const today = useToday();
  const canPlan = isAdult(useViewer());
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomClearance();
  const { showMember, showDay, openingKey, ...scope } = useShownList();
  const { memberId, day } = scope;
  const { actions, sheets } = usePlanSheets(day);
  const hasList = useFamily(
    (data) => openGoals(data).length > 0 || rowsOfDay(data, scope).length > 0,
  );
  const hasStrip = !canPlan || (day !== today && height >= ROOM_FOR.strip);
  const isLow = height < ROOM_FOR.stacking;

  return (
    <Screen scroll={false} padded={false} header={<DayHeader {...scope} onChoose={showDay} />}>
      <View style={isLow && styles.line}>
        <TourTarget id="today" style={[styles.top, isLow && styles.half]}>
          {canPlan && (
            <View style={styles.line}>
              <MemberSwitcher {...scope} onChoose={showMember} />
              <LockButton memberId={memberId} />
            </View>
          )}
          {hasStrip && !isLow && <DayStrip {...scope} onChoose={showDay} />}
        </TourTarget>
        <View style={isLow && styles.half}>
          <PinnedTrail {...scope} />
        </View>
      </View>
      {!hasList ? (
        <ScrollView contentContainerStyle={[styles.first, { paddingBottom }]}>
          <FirstSteps memberId={memberId} />
        </ScrollView>
      ) : memberId ? (
        <MemberList
          key={openingKey}
          {...{ memberId, day }}
          actions={canPlan ? actions : undefined}
        />
      ) : (
        <EveryoneList key={openingKey} {...{ day, actions }} onChoose={showMember} />
      )}
      {day !== today && <BackToToday onPress={() => showDay(today)} />}
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 6, paddingBottom: 6 },
  line: { flexDirection: "row", alignItems: "center" },
  half: { flex: 1 },
  first: { paddingHorizontal: spacing.gutter },
});
