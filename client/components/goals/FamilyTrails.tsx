import { GoalList } from "./GoalList";

/** Everyone's trails, to look at only. It is its own list: its screen neither scrolls nor pads. */
export function FamilyTrails() {
  return <GoalList view="trails" />;
}
