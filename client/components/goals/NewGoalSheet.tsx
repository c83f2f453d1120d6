import type { Member } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet } from "@/components/ui";

interface NewGoalSheetProps {
  child?: Member;
  onClose: () => void;
}

export function NewGoalSheet({ child, onClose }: NewGoalSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (route: "TemplatePicker" | "GoalEditor") => () => {
    onClose();
    navigation.navigate(route, { childId: child?.id });
  };
  return (
    <Sheet
      visible
      title={
        child ? t("goals.newGoal.titleFor", { name: child.displayName }) : t("goals.newGoal.title")
      }
      onClose={onClose}
    >
      <ListRow
        icon="compass"
        title={t("goals.newGoal.template")}
        detail={t("goals.newGoal.templateDetail")}
        onPress={open("TemplatePicker")}
      />
      <ListRow
        icon="edit-3"
        title={t("goals.newGoal.scratch")}
        detail={t("goals.newGoal.scratchDetail")}
        onPress={open("GoalEditor")}
      />
    </Sheet>
  );
}
