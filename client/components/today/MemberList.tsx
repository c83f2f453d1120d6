import { type Day, type PartOfDay, restOn } from "@family-trail/core";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { openedAt, type Part, partsOf } from "./arrangeDay";
import { ItemList } from "./ItemList";
import { PartHeading } from "./PartHeading";
import { PersonHeading } from "./PersonHeading";
import type { PlanActions } from "./ListButtons";
import { QuietDay } from "./QuietDay";
import { StepRow } from "./StepRow";
import { useBelowDay } from "./useBelowDay";
import { useLists } from "./useLists";
import { useOpening } from "./useOpening";
import { rowKey, tickOf } from "./useRow";

interface MemberListProps {
  memberId: string;
  day: Day;
  actions?: PlanActions;
}

/** One person's day, under its parts. It opens on what is next, and then nothing moves by itself. */
export function MemberList({ actions, ...scope }: MemberListProps) {
  const today = useToday();
  const opening = useOpening(scope.day);
  const lists = useLists(scope);
  const below = useBelowDay(scope, lists, actions);
  const steps = useFamily((data) => data.steps);
  const isResting = useFamily((data) => !!restOn(data, scope.memberId, scope.day));
  const [unfolded, setUnfolded] = useState<Partial<Record<PartOfDay, boolean>>>({});
  // A row that is unticked and ticked again has a new tag, so it does not fold under the finger.
  const doneEarlier = useFamily(
    (data) =>
      lists.day.filter((row) => {
        const tag = tickOf(opening.data, row)?.tag;
        return !!tag && tag === tickOf(data, row)?.tag;
      }),
    shallowEqual,
  );

  const plain = partsOf(lists.day, steps);
  const parts = scope.day === today ? openedAt(opening.time, plain, doneEarlier) : plain;
  const itemsOf = ({ name, rows, folded }: Part) => [
    <PartHeading
      key={name}
      {...{ name, rows, folded }}
      offersAllDone={scope.day <= today && rows.length > 1}
      isUnfolded={!!unfolded[name]}
      onToggle={() => setUnfolded({ ...unfolded, [name]: !unfolded[name] })}
    />,
    ...rows
      .filter((row) => unfolded[name] || !folded.includes(row))
      .map((row) => <StepRow key={rowKey(row)} row={row} onMenu={actions?.onMenu} />),
  ];

  const hasRows = lists.day.length > 0;
  const top = [
    ...(isResting || !hasRows ? [<QuietDay key="quiet" {...scope} />] : []),
    ...(hasRows && scope.day < today
      ? [<PersonHeading key="person" {...scope} rows={lists.day} />]
      : []),
  ];
  return (
    <ItemList
      opening={opening}
      passed={parts.filter((part) => part.isPassed).flatMap(itemsOf)}
      items={[...top, ...parts.filter((part) => !part.isPassed).flatMap(itemsOf), ...below]}
    />
  );
}
