import { isPresent } from "@family-trail/core";
import { t } from "i18next";
import { useEffect } from "react";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { navigationRef } from "@/src/navigation/navigationRef";
import { readDeviceId } from "@/src/services/auth/deviceFacts";
import { currentDay } from "@/src/services/localDay";
import { enrolBackgroundRefresh } from "@/src/services/notifications/backgroundRefresh";
import { presentInAppWith } from "@/src/services/notifications/inAppNotices";
import { keepNotifying, noteFailure } from "@/src/services/notifications/keepNotifying";
import { notifier } from "@/src/services/notifications/notifier";
import type { LocalNotice, NoticeTarget } from "@/src/services/notifications/notifier.types";
import { createSyncPushChannel } from "@/src/services/push/pushChannel";
import type { AppStore } from "@/src/store/createAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import { dayShown, memberShown } from "@/src/store/shownListSlice";

/** A tap on a notice is no way out of child view, but it brings the reminder's own day. */
function openWhileLocked(store: AppStore, target: NoticeTarget): void {
  if (target.opens !== "list") return;
  const { boardOpen, boardChildIds } = store.getState().prefs;
  if (boardOpen && boardChildIds.includes(target.memberId)) {
    store.dispatch(prefsChanged({ childViewMemberId: target.memberId }));
  }
  navigationRef.navigate("ChildHome", { remindedDay: target.date }, { pop: true });
}

function openTarget(store: AppStore, target: NoticeTarget): void {
  const state = store.getState();
  if (target.opens === "app" || !navigationRef.isReady()) return;
  if (state.prefs.childViewMemberId) return openWhileLocked(store, target);
  if (target.opens === "cheers") return navigationRef.navigate("Cheers", undefined, { pop: true });
  if (!isPresent(selectFamily(state), target.memberId)) return;
  store.dispatch(memberShown(target.memberId));
  store.dispatch(dayShown(target.date === currentDay() ? null : target.date));
  navigationRef.navigate("Tabs", { screen: "Today" }, { pop: true });
}

function toastNotice(store: AppStore, { title, body, target }: LocalNotice): void {
  if (store.getState().prefs.childViewMemberId) return;
  const onPress = () => openTarget(store, target);
  showToast(`${title}\n${body}`, { action: { label: t("reminders.notice.open"), onPress } });
}

/** Runs reminders and cheers while a family is open. It follows the navigator, which it needs ready. */
export function NotificationsRunner() {
  const store = useAppStore();
  useEffect(() => {
    const channel = createSyncPushChannel();
    const stops = [
      keepNotifying(store, channel),
      presentInAppWith((notice) => toastNotice(store, notice)),
      notifier.onOpen((target) => openTarget(store, target)),
    ];
    readDeviceId().then(channel.register, noteFailure);
    enrolBackgroundRefresh().catch(noteFailure);
    return () => stops.forEach((stop) => stop());
  }, [store]);
  return null;
}
