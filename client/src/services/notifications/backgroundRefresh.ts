import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { readDeviceId } from "@/src/services/auth/deviceFacts";
import { announceCheer } from "@/src/services/push/announceCheer";
import { createSyncPushChannel } from "@/src/services/push/pushChannel";
import { openStore, syncNow } from "@/src/services/sync";
import { reconcileReminders } from "./reconcile";

const TASK = "refresh-reminders";
/** The least that Android allows. Both systems run it later, or never, and only with a network. */
const EVERY_MINUTES = 15;

async function refresh(): Promise<void> {
  const store = await openStore();
  const channel = createSyncPushChannel();
  const announcements: Promise<void>[] = [];
  const stop = channel.onMessage((message) => announcements.push(announceCheer(store, message)));
  try {
    channel.register(await readDeviceId());
    await syncNow();
  } finally {
    stop();
    // Also when the server is out of reach, since the planned notices run out.
    await Promise.all([...announcements, reconcileReminders(store)]);
  }
}

// The system starts the task without any screen, so it is defined when the app's entry file loads.
defineTask(TASK, () =>
  refresh().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

export const enrolBackgroundRefresh = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
