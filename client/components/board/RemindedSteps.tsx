import type { Day } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { rowsOfDay } from "@/components/today/dayState";
import { dayTitle } from "@/components/today/dayWords";
import { areSameRows } from "@/components/today/useLists";
import { type Row, tickOf } from "@/components/today/useRow";
import { Button } from "@/components/ui";
import { useFamily, useViewer } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";
import type { Arrangement } from "./childDay";
import { ColumnList } from "./ColumnList";
import { useDrawSteps } from "./useDrawSteps";

interface RemindedStepsProps {
  day: Day;
  today: Day;
  rows: Row[];
  width: number;
}

/** The viewer's open steps of an earlier day that a tapped reminder may have been about. */
export function useRemindedRows(day: Day | undefined, arranged: Arrangement): Row[] {
  const memberId = useViewer().id;
  return useFamily<Row[]>((data) => {
    if (!day || day >= arranged.day) return [];
    return rowsOfDay(data, { memberId, day }).filter(
      (row) => data.steps[row.stepId]?.reminder && !tickOf(arranged.data, row),
    );
  }, areSameRows);
}

/** Stands in for today's steps, whose like pictures would be ticked for the wrong day. */
export function RemindedSteps({ day, today, rows, width }: RemindedStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<"ChildHome">["navigation"]>();
  const draw = useDrawSteps(width);
  return (
    <ColumnList
      items={[
        ...draw(rows, { title: dayTitle(day, today), picture: "🔔" }),
        <Button
          key="back"
          variant="secondary"
          icon="sun"
          label={t("today.days.backToToday")}
          onPress={() => navigation.setParams({ remindedDay: undefined })}
        />,
      ]}
    />
  );
}
