import type { FamilyData } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, showToast, type IconName } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { printer } from "@/src/services/print/printer";
import { selectFamily } from "@/src/store/selectors";
import { pageHtml, type Page } from "./page";

interface PrintRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Called on the tap, so nothing is drawn for a page that nobody prints. */
  page: (data: FamilyData) => Page;
}

export function PrintRow({ page, ...row }: PrintRowProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [busy, setBusy] = useState(false);

  async function print() {
    setBusy(true);
    try {
      const fontUrl = await printer.fontUrl();
      await printer.print(pageHtml(page(selectFamily(store.getState())), fontUrl));
    } catch {
      showToast(t("album.print.failed"));
    } finally {
      setBusy(false);
    }
  }

  return <ListRow {...row} disabled={busy} onPress={print} />;
}
