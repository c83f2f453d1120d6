import { type Day, isAdult, isPresent, type Member } from "@family-trail/core";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { PinSetup } from "@/components/child/PinSetup";
import { useChildLock } from "@/components/child/useChildLock";
import { BackToToday } from "@/components/today/BackToToday";
import { DayHeader } from "@/components/today/DayHeader";
import { DayStrip } from "@/components/today/DayStrip";
import { MemberSwitcher } from "@/components/today/MemberSwitcher";
import { QuickAdd } from "@/components/today/QuickAdd";
import { RestSheet } from "@/components/today/RestSheet";
import { RowMenu } from "@/components/today/RowMenu";
import { type PlanActions, TodayList } from "@/components/today/TodayList";
import type { ListScope } from "@/components/today/useAgenda";
import type { Row } from "@/components/today/useTick";
import { TourTarget } from "@/components/tour/TourTarget";
import { Screen } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useShownList } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";

export function TodayScreen() {
  const today = useToday();
  const viewer = useViewer();
  const lock = useChildLock();
  const { showMember, showDay, ...asked } = useShownList();
  const askedId = useFamily((data) =>
    asked.memberId && isPresent(data, asked.memberId) ? asked.memberId : null,
  );
  const [menuRow, setMenuRow] = useState<Row | null>(null);
  const [addingFor, setAddingFor] = useState<Member | null>(null);
  const [lockingFor, setLockingFor] = useState<Member | null>(null);
  const [restsOf, setRestsOf] = useState<ListScope | null>(null);

  const canPlan = isAdult(viewer);
  // Adults start on Everyone; children see only themselves.
  const scope = { memberId: canPlan ? askedId : viewer.id, day: asked.day ?? today };
  // Choosing today goes back to following the clock, so the screen rolls over at midnight.
  const chooseDay = useCallback((day: Day) => showDay(day), [showDay, today]);

  const actions: PlanActions = {
    onMenu: setMenuRow,
    onAdd: setAddingFor,
    onRest: () => setRestsOf(scope),
    onChildView: (child) => (lock.hasPin ? lock.enter(child.id) : setLockingFor(child)),
  };
  const top = (
    <TourTarget id="today" style={styles.top}>
      {canPlan && <MemberSwitcher {...scope} onChoose={showMember} />}
      <DayStrip {...scope} onChoose={chooseDay} />
    </TourTarget>
  );

  return (
    <Screen scroll={false} padded={false} header={<DayHeader {...scope} onChoose={chooseDay} />}>
      <TodayList {...scope} top={top} actions={canPlan ? actions : undefined} />
      {scope.day !== today && <BackToToday onPress={() => showDay(today)} />}
      {menuRow && (
        <RowMenu
          row={menuRow}
          shownDay={scope.day}
          onRest={(memberId) => setRestsOf({ ...scope, memberId })}
          onClose={() => setMenuRow(null)}
        />
      )}
      <QuickAdd member={addingFor} day={scope.day} onClose={() => setAddingFor(null)} />
      {restsOf && <RestSheet {...restsOf} onClose={() => setRestsOf(null)} />}
      {lockingFor && <PinSetup child={lockingFor} onClose={() => setLockingFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.sm },
});
