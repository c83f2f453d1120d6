import { type Day, type FamilyData, momentOf, type Step } from "@family-trail/core";
import { useFamily } from "@/hooks/useFamily";
import { useClock, useToday } from "@/hooks/useToday";
import type { StepValues } from "./stepValues";
import type { EditorFormOf } from "./useEditorForm";

/** What a step's form is read against. */
export interface StepContext {
  data: FamilyData;
  today: Day;
  now: Date;
  /** Its goal, which may not be saved yet either. */
  goal: { id?: string; childId: string };
  /** The step being edited, when it has been saved before. */
  saved: Step | undefined;
}

export interface StepFormProps {
  form: EditorFormOf<StepValues>;
  context: StepContext;
}

export function useStepContext(goal: StepContext["goal"], stepId = ""): StepContext {
  const data = useFamily((family) => family);
  const today = useToday();
  const time = useClock((shown) => shown);
  return { data, today, now: momentOf(today, time), goal, saved: data.steps[stepId] };
}
