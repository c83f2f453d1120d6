import { useTranslation } from "react-i18next";
import { FamilyTrails } from "@/components/goals/FamilyTrails";
import { Screen } from "@/components/ui";

export function ChildTrailsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("child.trails")} scroll={false} padded={false}>
      <FamilyTrails />
    </Screen>
  );
}
