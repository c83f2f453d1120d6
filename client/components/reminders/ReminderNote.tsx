import { isQuietAt } from "@family-trail/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { usePref } from "@/hooks/usePref";
import { formatTime } from "@/src/i18n/dates";
import { PermissionNotice } from "./PermissionNotice";
import { useReminderPermission } from "./useReminderPermission";

interface ReminderNoteProps {
  timeOfDay: string | null;
}

/** Sits under a reminder switch that is on. The first one asks for permission. */
export function ReminderNote({ timeOfDay }: ReminderNoteProps) {
  const { t } = useTranslation();
  const [quietStart] = usePref("quietStart");
  const [quietEnd] = usePref("quietEnd");
  const { asked, ask } = useReminderPermission();
  useEffect(() => {
    if (!asked) ask();
  }, [asked, ask]);
  return (
    <>
      {!!timeOfDay && isQuietAt(timeOfDay, { quietStart, quietEnd }) && (
        <Notice
          icon="moon"
          text={t(timeOfDay < quietEnd ? "reminders.moved" : "reminders.movedToNextDay", {
            time: formatTime(timeOfDay),
            end: formatTime(quietEnd),
          })}
        />
      )}
      <PermissionNotice />
    </>
  );
}
