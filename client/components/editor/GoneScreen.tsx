import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";

/** In place of an editor whose goal or step no longer exists. */
export function GoneScreen({ kind }: { kind: "goal" | "step" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t(`editor.${kind}.editTitle`)}>
      <EmptyState
        icon="wind"
        title={t(`editor.${kind}.goneTitle`)}
        message={t("editor.goneMessage")}
        action={{ label: t("common.close"), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
