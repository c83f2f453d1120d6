import { isAdult, type Member, membersOf } from "@family-trail/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { ownedBy, rowKey } from "./agenda";
import { FirstSteps } from "./FirstSteps";
import { GroupHeading } from "./GroupHeading";
import { underPartsOfDay, useFolds } from "./listItems";
import { PersonHeading } from "./PersonHeading";
import { QuietDay } from "./QuietDay";
import { SkippedRow } from "./SkippedRow";
import { StepRow } from "./StepRow";
import { openGoals } from "./trailGoal";
import { TrailList } from "./TrailList";
import { type ListScope, useRows } from "./useAgenda";
import type { Row } from "./useTick";

/** What only adults can do from the list. `onMenu` goes to every row, so it must be stable. */
export interface PlanActions {
  onMenu: (row: Row) => void;
  onAdd: (member: Member) => void;
  onRest: () => void;
  onChildView: (child: Member) => void;
}

interface TodayListProps extends ListScope {
  top: ReactNode;
  actions?: PlanActions;
}

/** Decides what is listed and in which order. It never reads a tick, so no tick renders it. */
export function TodayList({ top, actions, ...scope }: TodayListProps) {
  const { t } = useTranslation();
  const { memberId, day } = scope;
  const isToday = day === useToday();
  const viewer = useViewer();
  const members = useFamily(membersOf);
  const steps = useFamily((data) => data.steps);
  const hasGoals = useFamily((data) => openGoals(data).length > 0);
  const rows = useRows("day", scope);
  const skipped = useRows("skipped", scope);
  const shown = members.find((member) => member.id === memberId);

  const ownerName = (row: Row) =>
    shown ? undefined : members.find(({ id }) => id === row.ownerId)?.displayName;
  const drawRow = (row: Row, lead?: string) => (
    <StepRow key={rowKey(row)} {...row} lead={lead} onMenu={actions?.onMenu} />
  );
  const folds = useFolds(memberId, "today", (row) => drawRow(row, ownerName(row)));

  const headingOf = (member: Member) => (
    <PersonHeading
      key={member.id}
      member={member}
      day={day}
      ringed={!isAdult(viewer)}
      onAdd={shown || !hasGoals ? undefined : actions?.onAdd}
      onChildView={
        (shown ? !isAdult(member) : member.ageBand === "Kid") ? actions?.onChildView : undefined
      }
    />
  );

  function dayItems(): ReactElement[] {
    if (!shown) {
      return members.flatMap((member) => [
        headingOf(member),
        ...ownedBy(rows, member.id).map((row) => drawRow(row)),
      ]);
    }
    if (rows.length === 0)
      return [headingOf(shown), <QuietDay key="quiet" memberId={shown.id} day={day} />];
    return [headingOf(shown), ...underPartsOfDay(rows, steps, (row) => drawRow(row))];
  }

  function planItems({ onAdd, onRest }: PlanActions): ReactElement[] {
    return [
      <View key="plan" style={styles.buttons}>
        {shown && hasGoals && (
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={t("today.add.open")}
            onPress={() => onAdd(shown)}
            style={styles.button}
          />
        )}
        <Button
          compact
          variant="quiet"
          icon="moon"
          label={t("today.rest.open")}
          onPress={onRest}
          style={styles.button}
        />
      </View>,
      ...(skipped.length > 0
        ? [<GroupHeading key="skipped" title={t("today.skipped.title")} />]
        : []),
      ...skipped.map((row) => (
        <SkippedRow key={`skipped:${rowKey(row)}`} row={row} lead={ownerName(row)} />
      )),
    ];
  }

  const items =
    hasGoals || rows.length > 0
      ? [...dayItems(), ...(actions ? planItems(actions) : []), ...(isToday ? folds : [])]
      : [...(shown ? [headingOf(shown)] : []), <FirstSteps key="first" memberId={memberId} />];

  return <TrailList {...scope} top={top} items={items} underButton={!isToday} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingTop: spacing.xs },
  button: { flexGrow: 1, maxWidth: "100%" },
});
