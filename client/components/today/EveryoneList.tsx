import { type Day, membersOf } from "@family-trail/core";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { nextForEach } from "./arrangeDay";
import { ownedBy } from "./dayState";
import { ITEM_GAP, ItemList } from "./ItemList";
import { PersonHeading } from "./PersonHeading";
import type { PlanActions } from "./ListButtons";
import { ROW_HEIGHT, StepRow } from "./StepRow";
import { useBelowDay } from "./useBelowDay";
import { useLists } from "./useLists";
import { useOpening } from "./useOpening";
import { rowKey } from "./useRow";

interface EveryoneListProps {
  day: Day;
  actions: PlanActions;
  onChoose: (memberId: string) => void;
}

/** The header, the switcher, the trail and the tab bar. */
const AROUND_LIST = 285;

/** What is left for each person, on one screen: its pictures, and as many next steps as fit. */
export function EveryoneList({ day, actions, onChoose }: EveryoneListProps) {
  const scope = { memberId: null, day };
  const isToday = day === useToday();
  const opening = useOpening(day);
  const lists = useLists(scope);
  const below = useBelowDay(scope, lists, actions);
  const members = useFamily(membersOf);
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - AROUND_LIST;
  const room = Math.floor((height - members.length * sizes.touch) / (ROW_HEIGHT + ITEM_GAP));
  const shown = isToday ? nextForEach(lists.day, room, opening) : lists.day;

  const people = members.flatMap(({ id }) => [
    <PersonHeading
      key={id}
      memberId={id}
      day={day}
      rows={ownedBy(lists.day, id)}
      onChoose={onChoose}
      onAdd={actions.onAdd}
    />,
    ...ownedBy(shown, id).map((row) => (
      <StepRow key={rowKey(row)} row={row} onMenu={actions.onMenu} />
    )),
  ]);
  return <ItemList opening={opening} items={[...people, ...below]} />;
}
