import { mayMake } from "@family-trail/core";
import { useActor } from "@/hooks/useFamily";

/** False for a teenager and in child view, who see no edit controls. */
export const useMayPlan = (): boolean => mayMake(useActor(), "goal.edit");
