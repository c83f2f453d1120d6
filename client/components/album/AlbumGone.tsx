import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";

export function AlbumGone() {
  const { t } = useTranslation();
  return (
    <Screen title={t("album.open")}>
      <EmptyState icon="book-open" title={t("album.gone")} />
    </Screen>
  );
}
