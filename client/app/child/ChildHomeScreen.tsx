import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ChildHeader } from "@/components/child/ChildHeader";
import { ChildList } from "@/components/child/ChildList";
import { EmptyState, hideToast, Screen } from "@/components/ui";
import { useActor } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

export function ChildHomeScreen({ navigation }: RouteProps<"ChildHome">) {
  const { t } = useTranslation();
  const { member, inChildView } = useActor();
  // An adult's Undo must not go over with the phone.
  useEffect(hideToast, []);

  // Another phone can remove the child meanwhile. This one stays locked, and shows nobody's list.
  if (!inChildView || member.removedAt !== null) {
    return (
      <Screen>
        <EmptyState
          icon="lock"
          title={t("child.gone")}
          action={{ label: t("child.leave"), onPress: () => navigation.navigate("ChildUnlock") }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} padded={false} header={<ChildHeader child={member} />}>
      <ChildList childId={member.id} />
    </Screen>
  );
}
