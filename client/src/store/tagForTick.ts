import { logOf, monthOf, TAG_LENGTH, type Tick } from "@family-trail/core";
import type { PhoneState } from "./rootReducer";
import { selectFamily, selectParked, selectQueue } from "./selectors";

function isTaken(state: PhoneState, { stepId, date, tag }: Pick<Tick, "stepId" | "date" | "tag">) {
  const isUnsent = [...selectQueue(state), ...selectParked(state)].some(
    ({ change }) => change.type === "tick.set" && change.tag === tag && change.date === date,
  );
  return isUnsent || logOf(selectFamily(state), stepId).month(monthOf(date)).hasHad({ date, tag });
}

/**
 * This phone's usual tag, or a random one if it may have used that on this day before. Until a
 * launch's first pull it cannot know: the disk may have missed a tick that the server has.
 */
export function tagForTick(
  state: PhoneState,
  { stepId, date }: Pick<Tick, "stepId" | "date">,
  randomId: string,
): string {
  const tag = state.health.usualTag;
  return tag && !isTaken(state, { stepId, date, tag }) ? tag : randomId.slice(0, TAG_LENGTH);
}
