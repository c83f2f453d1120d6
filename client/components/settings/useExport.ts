import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { useServerTask } from "@/hooks/useServerTask";
import { useToday } from "@/hooks/useToday";
import { exportFromPhone, exportFromServer } from "@/src/services/export/exportText";
import { handOut } from "@/src/services/export/handOut";
import { selectFamily } from "@/src/store/selectors";

export function useExport() {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const { busy, run } = useServerTask();

  const start = () =>
    run(async () => {
      const fromServer = await exportFromServer();
      const json = fromServer ?? (await exportFromPhone(selectFamily(store.getState())));
      await handOut.file(`family-trail-${today}.json`, json);
      if (!fromServer) showToast(t("settings.export.fromPhone"));
    });

  return { busy, start };
}
