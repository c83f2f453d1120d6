import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useServerTask } from "@/hooks/useServerTask";
import { useToday } from "@/hooks/useToday";
import { accountApi } from "@/src/services/auth/accountApi";
import { handOut } from "@/src/services/export/handOut";
import { syncNow } from "@/src/services/sync";

export function useExport() {
  const { t } = useTranslation();
  const today = useToday();
  const { busy, run } = useServerTask();

  const start = () =>
    run(async () => {
      const isUpToDate = await syncNow();
      const json = JSON.stringify(await accountApi.exportFamily(), null, 2);
      await handOut.file(`family-trail-${today}.json`, json);
      if (!isUpToDate) showToast(t("settings.export.unsent"));
    });

  return { busy, start };
}
