import {
  BackgroundFetchResult,
  registerTaskAsync as registerFetchAsync,
} from "expo-background-fetch";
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

/** Expo's older module runs this one, because it alone does not wait for a network. */
const OFFLINE_TASK = "refill-reminders";
const TWICE_A_DAY = { minimumInterval: 12 * 3600, stopOnTerminate: false, startOnBoot: true };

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

defineTask(OFFLINE_TASK, () =>
  openStore()
    .then((store) => reconcileReminders(store))
    .then(
      () => BackgroundFetchResult.NewData,
      () => BackgroundFetchResult.Failed,
    ),
);

export async function enrolBackgroundRefresh(): Promise<void> {
  await Promise.all([
    registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
    registerFetchAsync(OFFLINE_TASK, TWICE_A_DAY),
  ]);
}
