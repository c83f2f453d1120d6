import { useTranslation } from "react-i18next";
import { LockSettings } from "@/components/child/LockSettings";
import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { AccountSettings } from "@/components/settings/AccountSettings";
import { DataSettings } from "@/components/settings/DataSettings";
import { InstallHint } from "@/components/sync/InstallHint";
import { Screen } from "@/components/ui";
import { useSignedInMember } from "@/hooks/useFamily";

export function SettingsScreen() {
  const { t } = useTranslation();
  const name = useSignedInMember().displayName;
  return (
    <Screen title={t("settings.title")} subtitle={t("settings.signedInAs", { name })}>
      <ReminderSettings />
      <LockSettings />
      <DataSettings />
      <InstallHint />
      <AccountSettings />
    </Screen>
  );
}
