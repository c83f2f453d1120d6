import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { OnlyThisDay } from "./OnlyThisDay";
import type { Row } from "./useRow";

interface RowMenuProps {
  row: Row;
  onRest: (memberId: string) => void;
  onClose: () => void;
}

/** What an adult can do with a row besides ticking it. */
export function RowMenu({ row: { stepId, date, ownerId }, onRest, onClose }: RowMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, goals, members } = useFamily((data) => data);
  const step = steps[stepId];
  if (!step) return null;

  const { title, goalId } = step;
  const name = members[ownerId]?.displayName;
  const leaving = (go: () => void) => () => {
    onClose();
    go();
  };

  return (
    <Sheet
      visible
      title={title}
      subtitle={dotted(name, date ? formatDay(date, "long") : t("today.parts.anyTime"))}
      onClose={onClose}
    >
      <OnlyThisDay {...{ stepId, date }} offersForGood onDone={onClose}>
        <ListRow
          icon="moon"
          title={t("today.menu.rest", { name })}
          onPress={leaving(() => onRest(ownerId))}
        />
        <ListRow
          icon="edit-2"
          title={t("today.menu.edit")}
          onPress={leaving(() => navigation.navigate("StepEditor", { stepId }))}
        />
        <ListRow
          icon="flag"
          title={t("today.menu.openGoal")}
          detail={goals[goalId]?.title}
          onPress={leaving(() => navigation.navigate("GoalDetail", { goalId }))}
        />
      </OnlyThisDay>
    </Sheet>
  );
}
