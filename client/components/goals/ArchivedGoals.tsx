import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTrail } from "@/components/trail/useTrail";
import { Fold, ListRow, MemberAvatar } from "@/components/ui";
import { subtitleOf } from "./goalWords";

function ArchivedRow({ goalId }: { goalId: string }) {
  const navigation = useNavigation();
  const trail = useTrail(goalId);
  return (
    trail && (
      <ListRow
        start={<MemberAvatar memberId={trail.childId} />}
        title={trail.title}
        detail={subtitleOf(trail)}
        onPress={() => navigation.navigate("GoalDetail", { goalId })}
      />
    )
  );
}

export function ArchivedGoals({ goalIds }: { goalIds: string[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Fold
      title={t("goals.archived")}
      count={goalIds.length}
      open={open}
      onToggle={() => setOpen(!open)}
    >
      {goalIds.map((goalId) => (
        <ArchivedRow key={goalId} goalId={goalId} />
      ))}
    </Fold>
  );
}
