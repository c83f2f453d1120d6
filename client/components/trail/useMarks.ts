import type { FamilyData } from "@family-trail/core";
import { marksOn, type Scene, type SceneMarks } from "@family-trail/core/trail";
import { useCallback } from "react";
import { useFamily } from "@/hooks/useFamily";

const sameValues = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** What progress adds to one scene. It changes only when something there does. */
export function useMarks(goalId: string, scene: Scene): SceneMarks {
  const select = useCallback((data: FamilyData) => marksOn(data, goalId, scene), [goalId, scene]);
  return useFamily(select, sameValues);
}
