import type { Day } from "@family-trail/core";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useLists } from "@/components/today/useLists";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { useTextScale } from "@/hooks/useTextScale";
import { CheerOthers } from "./CheerOthers";
import { type Arrangement, childDayOf } from "./childDay";
import { ChildSteps } from "./ChildSteps";
import { ColumnDock, type ColumnView } from "./ColumnDock";
import { ColumnHeader } from "./ColumnHeader";
import { ColumnTrail } from "./ColumnTrail";
import { IDLE_MS, useWhileIdle } from "./idleness";
import { OneAtATime } from "./OneAtATime";
import { RemindedSteps, useRemindedRows } from "./RemindedSteps";
import { usePage } from "./usePage";

interface ChildColumnProps {
  arrangement: Arrangement;
  /** The day of a reminder that was tapped. */
  remindedDay?: Day;
  width: number;
  /** Beside other columns, each needs its child's name. */
  named: boolean;
  foldsTheRest: boolean;
}

/** The window's height and the dock's width, counted in text size. */
const TALL_TRAIL_FROM = 740;
const WORDED_DOCK_FROM = 270;

/** On a phone that lies on its side, the trail and the dock get this share of the width. */
const SIDE_SHARE = 0.38;

/** "One at a time" is kept for each child. Cheering is put away once the screen is left alone. */
function useColumnView(childId: string): [ColumnView, (view: ColumnView) => void] {
  const [oneAtATime, setOneAtATime] = usePref("oneAtATime");
  const [cheering, setCheering] = useState(false);
  useWhileIdle(IDLE_MS.tidy, () => setCheering(false));
  function show(view: ColumnView) {
    setCheering(view === "cheer");
    if (view !== "cheer") setOneAtATime((all) => ({ ...all, [childId]: view === "oneAtATime" }));
  }
  return [cheering ? "cheer" : oneAtATime[childId] ? "oneAtATime" : "steps", show];
}

/** The viewer's trail and steps: all of child view, or one column of the board. */
export function ChildColumn({
  arrangement,
  remindedDay,
  width,
  named,
  foldsTheRest,
}: ChildColumnProps) {
  const { id: childId, displayName } = useViewer();
  const textScale = useTextScale();
  const room = useWindowDimensions().height / textScale;
  const { isSideways } = usePage();
  const [view, showView] = useColumnView(childId);
  const today = arrangement.day;
  const lists = useLists({ memberId: childId, day: today });
  const steps = childDayOf(
    lists.day,
    useFamily((data) => data.steps),
    arrangement,
  );
  const reminded = useRemindedRows(remindedDay, arrangement);

  const trailWidth = isSideways ? width * SIDE_SHARE : width;
  const shared = { today, width: isSideways ? width - trailWidth - spacing.lg : width };

  function content() {
    if (view === "cheer") return <CheerOthers {...shared} />;
    if (remindedDay && reminded.length > 0) {
      return <RemindedSteps {...shared} day={remindedDay} rows={reminded} />;
    }
    if (view === "steps") return <ChildSteps {...shared} {...{ steps, lists, foldsTheRest }} />;
    const routine = [...steps.now, ...steps.openFromEarlier, ...lists.oneMore];
    return <OneAtATime {...shared} routine={routine} />;
  }

  const trail = (
    <ColumnTrail arrangement={arrangement} compact={!isSideways && room < TALL_TRAIL_FROM} />
  );
  const dock = (
    <ColumnDock view={view} onView={showView} worded={trailWidth / textScale >= WORDED_DOCK_FROM} />
  );
  return (
    <View
      role="group"
      aria-label={displayName}
      style={[isSideways ? styles.sideways : styles.upright, { width }]}
    >
      <View style={[styles.top, { width: trailWidth }]}>
        {named && <ColumnHeader />}
        {trail}
        {isSideways && dock}
      </View>
      {content()}
      {!isSideways && dock}
    </View>
  );
}

const styles = StyleSheet.create({
  upright: { gap: spacing.sm },
  sideways: { flexDirection: "row", gap: spacing.lg },
  top: { justifyContent: "space-between", gap: spacing.sm },
});
