import type { Day } from "@family-trail/core";
import { useState } from "react";
import type { ListScope } from "@/hooks/useShownList";
import { loadSheet } from "@/src/navigation/loadScreen";
import type { PlanActions } from "./ListButtons";
import { QuickAdd } from "./QuickAdd";
import type { RestScope } from "./rest/RestSheet";
import type { Row } from "./useRow";

const RestSheet = loadSheet("RestSheet");
const RowMenu = loadSheet("RowMenu");

/** The sheets that adults open from a list. Each keeps its day if the list goes back to today. */
export function usePlanSheets(day: Day) {
  const [menuRow, setMenuRow] = useState<Row | null>(null);
  const [adding, setAdding] = useState<ListScope | null>(null);
  const [resting, setResting] = useState<RestScope | null>(null);
  const actions: PlanActions = {
    onMenu: setMenuRow,
    onAdd: (memberId) => setAdding({ memberId, day }),
    onRest: (memberId) => setResting({ memberId, day }),
    onAllAway: () => setResting({ memberId: null, day, allAway: true }),
  };
  const sheets = (
    <>
      {menuRow && (
        <RowMenu row={menuRow} onRest={actions.onRest} onClose={() => setMenuRow(null)} />
      )}
      <QuickAdd scope={adding} onClose={() => setAdding(null)} />
      {resting && <RestSheet {...resting} onClose={() => setResting(null)} />}
    </>
  );
  return { actions, sheets };
}
