/** Stands in for expo-notifications: it keeps pending notices by id, as both systems do. */
export const system = {
  pending: new Map(),
  shown: [],
  /** Every call that changes something, in order. */
  calls: [],
  permission: { status: "granted", granted: true, canAskAgain: true },
  answer: { status: "granted", granted: true, canAskAgain: true },
  lastTap: null,
  tapListeners: new Set<(response) => void>(),
  reset() {
    system.pending.clear();
    system.permission = system.answer = { status: "granted", granted: true, canAskAgain: true };
    Object.assign(system, { shown: [], calls: [], lastTap: null });
  },
  tap(request) {
    system.lastTap = { notification: { request } };
    system.tapListeners.forEach((listener) => listener(system.lastTap));
  },
};

export const fakeNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    system.calls.push("ask");
    return (system.permission = system.answer);
  },
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  async scheduleNotificationAsync(request) {
    if (!request.trigger.date) return system.shown.push(request);
    if (request.trigger.date <= Date.now()) throw new Error("iOS refuses a trigger in the past");
    system.calls.push(`schedule ${request.identifier}`);
    return system.pending.set(request.identifier, request);
  },
  async cancelScheduledNotificationAsync(id) {
    system.calls.push(`cancel ${id}`);
    system.pending.delete(id);
  },
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  dismissAllNotificationsAsync: async () => void (system.shown = []),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
};
