import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { type NoticePermission, noticeTargetSchema, type Notifier } from "./notifier.types";

const ANDROID_12 = 31;

// Without a handler nothing shows while the app is open. Android shows no banner without sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelsMade: Promise<unknown> | undefined;

/** Android needs a channel before it prompts. A cheer can come at any hour, so it is silent. */
function makeChannels(): Promise<unknown> | undefined {
  if (Platform.OS !== "android") return undefined;
  const importance = Notifications.AndroidImportance.HIGH;
  return (channelsMade ??= Promise.all([
    Notifications.setNotificationChannelAsync("reminders", {
      name: t("reminders.channels.reminders"),
      importance,
    }),
    Notifications.setNotificationChannelAsync("cheers", {
      name: t("reminders.channels.cheers"),
      importance,
      sound: null,
    }),
  ]));
}

/**
 * Android 13 says "denied" before it has ever asked, and keeps `granted` true for an app whose
 * notifications are switched off, so no single field tells.
 */
function readPermission(answer: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (answer.status === "granted") return "granted";
  return answer.canAskAgain && !answer.granted ? "undecided" : "denied";
}

const targetOf = ({ content }: Notifications.NotificationRequest) =>
  noticeTargetSchema.safeParse(content.data).data;

function openExactAlarmSettings(): void {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(() =>
    Linking.openSettings(),
  );
}

export const notifier: Notifier = {
  permission: async () => readPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await makeChannels();
    const ios = { allowAlert: true, allowSound: true, allowBadge: false };
    return readPermission(await Notifications.requestPermissionsAsync({ ios, android: {} }));
  },

  openSettings: () => void Linking.openSettings(),

  ...(Platform.OS === "android" && Platform.Version >= ANDROID_12 && { openExactAlarmSettings }),

  // A force stop drops Android's alarms, though expo-notifications still lists their notices.
  losesAlarms: Platform.OS === "android",

  // iOS keeps 64 pending notices, and Android throws at 500 alarms.
  capacity: Platform.OS === "android" ? 240 : 60,

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
      id: request.identifier,
      title: request.content.title,
      body: request.content.body,
      target: targetOf(request),
    })),

  async schedule({ id, title, body, target, at }) {
    await makeChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: "reminders",
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async show({ id, title, body, target }) {
    await makeChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: false },
      trigger: { channelId: "cheers" },
    });
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Otherwise the next sign-in would open the same notice again.
      Notifications.clearLastNotificationResponse();
      const target = targetOf(response.notification.request);
      if (target) listener(target);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },
};
