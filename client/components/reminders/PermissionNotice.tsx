import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { notifier } from "@/src/services/notifications/notifier";
import { useReminderPermission } from "./useReminderPermission";

/** Says why this device shows no notifications, and offers the way to change that. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  if (!permission || permission === "granted") return null;
  if (permission === "undecided") {
    const allow = { label: t("reminders.permission.allow"), onPress: ask };
    return <Notice icon="bell" text={t("reminders.permission.undecided")} action={allow} />;
  }
  if (notifier.openSettings) {
    const open = { label: t("reminders.permission.openSettings"), onPress: notifier.openSettings };
    return <Notice icon="bell-off" text={t("reminders.permission.denied")} action={open} />;
  }
  const reason = permission === "denied" ? "deniedInBrowser" : "unsupported";
  return <Notice icon="bell-off" text={t(`reminders.permission.${reason}`)} />;
}
