import { useCallback } from "react";
import type { Queued } from "@/src/store/localCopy";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectConnection, selectLocalCopy, selectQueue } from "@/src/store/selectors";
import { useAppStore } from "./useAppStore";

/** A change that is `waiting` is on this phone only. One that is `refused` has had its toast. */
export type Delivery = "sent" | "waiting" | "refused";

function deliveryOf(state: PhoneState, changeId?: string): Delivery | null {
  const copy = selectLocalCopy(state);
  const isIt = ({ change }: Queued) => change.id === changeId;
  if (!copy) return "waiting";
  if (copy.parked.some(isIt)) return "refused";
  if (!copy.queue.some(isIt)) return "sent";
  return selectConnection(state) === "online" ? null : "waiting";
}

/**
 * Gives `delivery()`, to call straight after a commit. It resolves once the server has answered for
 * the last change made, or has turned out to be out of reach.
 */
export function useDelivery(): () => Promise<Delivery> {
  const store = useAppStore();
  return useCallback(() => {
    const changeId = selectQueue(store.getState()).at(-1)?.change.id;
    return new Promise((resolve) => {
      const stop = store.subscribe(look);
      function look() {
        const delivery = deliveryOf(store.getState(), changeId);
        if (!delivery) return;
        stop();
        resolve(delivery);
      }
      look();
    });
  }, [store]);
}
