import type { PushMessage } from "@family-trail/core";
import type { PushChannel } from "@/src/services/push/pushChannel";

/** A `PushChannel` that delivers in process. Messages wait until the device has registered. */
export function createLocalPushChannel(): PushChannel & { deliver(message: PushMessage): void } {
  const handlers = new Set<(message: PushMessage) => void>();
  const queue: PushMessage[] = [];
  let registered = false;
  function drain() {
    if (!registered) return;
    for (const message of queue.splice(0)) handlers.forEach((handler) => handler(message));
  }
  return {
    register() {
      registered = true;
      drain();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliver(message) {
      queue.push(message);
      drain();
    },
  };
}
