import { useFamily } from "@/hooks/useFamily";
import { isRowDone } from "./agenda";
import { type Row, useTick } from "./useTick";

/** Whether a row is ticked, and its tap. */
export function useRowTick(row: Row): [boolean, () => void] {
  const setTicked = useTick();
  const isDone = useFamily((data) => isRowDone(data, row));
  return [isDone, () => setTicked(row, !isDone)];
}
