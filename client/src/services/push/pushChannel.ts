import type { PushMessage } from "@family-trail/core";
import { onPush } from "@/src/services/sync";

/** How cheers reach a device. A vendor's push service would be another implementation of this. */
export interface PushChannel {
  /** Starts delivery to this device, beginning with whatever waited for it. */
  register(deviceId: string): void;
  /** Gives the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/**
 * Delivers the server's queue for the signed-in member: live over the socket, else with the next
 * sync. A device's place in that queue is its sync cursor, so the server keeps no list of devices.
 */
export function createSyncPushChannel(): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let stop: (() => void) | undefined;
  return {
    register() {
      if (handlers.size === 0) return;
      stop ??= onPush((message) => handlers.forEach((handler) => handler(message)));
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        stop?.();
        stop = undefined;
      };
    },
  };
}
