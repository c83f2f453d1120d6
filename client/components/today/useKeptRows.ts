import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import type { Row } from "./useRow";

/** A tap can end the reason for offering a row. It then stays under the finger, until a plan changes. */
export function useKeptRows(offered: Row[]): Row[] {
  const plans = useFamily((data) => [data.steps, data.goals, data.rests], shallowEqual);
  const [kept, setKept] = useState({ plans, rows: offered });
  const seen = kept.plans === plans ? [...kept.rows, ...offered] : offered;
  const rows = [...new Map(seen.map((row) => [row.stepId + row.ownerId, row])).values()];
  if (kept.plans !== plans || rows.length > kept.rows.length) setKept({ plans, rows });
  return rows;
}
