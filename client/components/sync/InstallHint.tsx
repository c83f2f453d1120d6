import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppText, ListRow, Section } from "@/components/ui";

/** How to install the web app. It shows only in a browser's own window. */
export function InstallHint() {
  const { t } = useTranslation();
  if (Platform.OS !== "web" || !matchMedia("(display-mode: browser)").matches) return null;
  return (
    <Section title={t("sync.install.title")}>
      <AppText variant="caption" tone="secondary">
        {t("sync.install.why")}
      </AppText>
      <ListRow icon="share" title={t("sync.install.apple")} detail={t("sync.install.appleHow")} />
      <ListRow
        icon="more-vertical"
        title={t("sync.install.other")}
        detail={t("sync.install.otherHow")}
      />
    </Section>
  );
}
