import { cheerKey, type PushMessage } from "@family-trail/core";
import { t } from "i18next";
import { showInApp } from "@/src/services/notifications/inAppNotices";
import { notifier } from "@/src/services/notifications/notifier";
import { askOnce, checkPermission } from "@/src/services/notifications/permission";
import type { AppStore } from "@/src/store/createAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";

/** A message comes twice only when a sync is repeated, so the latest are enough to remember. */
const REMEMBERED = 100;

/** Shows a cheer once on this device: as a notification or, without permission, as a toast. */
export async function announceCheer(store: AppStore, message: PushMessage): Promise<void> {
  const state = store.getState();
  const { members, steps } = selectFamily(state);
  const [from, step] = [members[message.fromId], steps[message.stepId]];
  const key = cheerKey(message);
  const { notifiedCheers } = state.prefs;
  if (!from || !step || message.toId !== state.account.memberId || notifiedCheers.includes(key))
    return;
  store.dispatch(prefsChanged({ notifiedCheers: [...notifiedCheers, key].slice(-REMEMBERED) }));

  const title = t("cheers.noticeTitle", { emoji: message.emoji, from: from.displayName });
  const notice = {
    id: `cheer:${key}`,
    title,
    body: step.title,
    target: { opens: "cheers" },
  } as const;
  if ((await checkPermission()) === "granted") return notifier.show(notice);
  showInApp(notice);
  await askOnce(store);
}
