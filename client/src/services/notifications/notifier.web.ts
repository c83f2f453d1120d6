import { showInApp } from "./inAppNotices";
import type { LocalNotice, NoticeTarget, Notifier, TimedNotice } from "./notifier.types";

/** Timers stand still while a computer sleeps, so none is trusted for longer than this. */
const LOOK_EVERY_MS = 30_000;
/** A reminder that was slept through by more than this is dropped. */
const STALE_AFTER_MS = 3_600_000;

const waiting = new Map<string, TimedNotice>();
const shown = new Set<Notification>();
const openListeners = new Set<(target: NoticeTarget) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function display(notice: LocalNotice): void {
  const { id, title, body, target } = notice;
  try {
    // The tag makes two tabs' copies one notification.
    const notification = new Notification(title, { body, tag: id, icon: "/icon.png" });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openListeners.forEach((listener) => listener(target));
    };
  } catch {
    // Chrome on Android has the permission but refuses the constructor.
    showInApp(notice);
  }
}

function showWhatIsDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const notice of waiting.values()) {
    if (notice.at > now) continue;
    waiting.delete(notice.id);
    if (now - notice.at < STALE_AFTER_MS) display(notice);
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

  pending: async () => [...waiting.values()],

  async schedule(notice) {
    waiting.set(notice.id, notice);
    showWhatIsDue();
  },

  cancel: async (id) => void waiting.delete(id),

  show: async (notice) => display(notice),

  async clear() {
    waiting.clear();
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
