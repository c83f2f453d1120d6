import { showInApp } from "./inAppNotices";
import {
  type LocalNotice,
  type NoticeTarget,
  noticeTargetSchema,
  type Notifier,
  type TimedNotice,
} from "./notifier.types";

/** Timers stand still while a computer sleeps, so none is trusted for longer than this. */
const LOOK_EVERY_MS = 30_000;
/** A reminder that was slept through by more than this is dropped. */
const STALE_AFTER_MS = 3_600_000;

const waiting = new Map<string, TimedNotice>();
const shown = new Set<Notification>();
const openListeners = new Set<(target: NoticeTarget) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Undefined over plain HTTP and in some private windows. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** A phone's browser shows a notice only from the service worker. A computer's needs none. */
async function showInSystem({ id, title, body, target }: LocalNotice): Promise<void> {
  // The tag makes two tabs' copies one notification.
  const options = { body, tag: id, icon: "/icon.png", data: target };
  const worker = await workers?.getRegistration();
  if (worker?.active) return worker.showNotification(title, options);

  const notification = new Notification(title, options);
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    openListeners.forEach((listener) => listener(target));
  };
}

const display = (notice: LocalNotice) => showInSystem(notice).catch(() => showInApp(notice));

function showWhatIsDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const notice of waiting.values()) {
    if (notice.at > now) continue;
    waiting.delete(notice.id);
    if (now - notice.at < STALE_AFTER_MS) void display(notice);
  }
  const waits = [...waiting.values()].map(({ at }) => at - now);
  if (waits.length > 0) timer = setTimeout(showWhatIsDue, Math.min(LOOK_EVERY_MS, ...waits));
}

export const notifier: Notifier = {
  async permission() {
    if (typeof Notification === "undefined") return "unsupported";
    return Notification.permission === "default" ? "undecided" : Notification.permission;
  },

  async askPermission() {
    if (typeof Notification !== "undefined") await Notification.requestPermission();
    return notifier.permission();
  },

  losesAlarms: false,

  capacity: 60,

  pending: async () => [...waiting.values()],

  async schedule(notice) {
    waiting.set(notice.id, notice);
    showWhatIsDue();
  },

  cancel: async (id) => void waiting.delete(id),

  show: display,

  async clear() {
    waiting.clear();
    const worker = await workers?.getRegistration();
    // Safari outside the Home Screen has service workers, but without notifications.
    const shownByWorker = (await worker?.getNotifications?.()) ?? [];
    [...shown, ...shownByWorker].forEach((notification) => notification.close());
    shown.clear();
  },

  onOpen(listener) {
    function hearWorker({ data }: MessageEvent) {
      const target = noticeTargetSchema.safeParse(data).data;
      if (target) listener(target);
    }
    openListeners.add(listener);
    workers?.addEventListener("message", hearWorker);
    workers?.controller?.postMessage("listening for taps");
    return () => {
      openListeners.delete(listener);
      workers?.removeEventListener("message", hearWorker);
    };
  },
};
