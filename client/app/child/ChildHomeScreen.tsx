import { childrenOf } from "@family-trail/core";
import { useFocusEffect } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ChildView } from "@/components/board/ChildView";
import { FamilyBoard } from "@/components/board/FamilyBoard";
import { IDLE_MS, noteUse, useWhileIdle } from "@/components/board/idleness";
import { EmptyState, hideToast, Screen } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import type { RouteProps } from "@/src/navigation/routes";

/** The home of a locked device: child view, or the family board. */
export function ChildHomeScreen({ navigation, route }: RouteProps<"ChildHome">) {
  const { t } = useTranslation();
  const children = useFamily(childrenOf);
  const [childId, setChildId] = usePref("childViewMemberId");
  const [boardOpen] = usePref("boardOpen");
  const [boardChildIds] = usePref("boardChildIds");
  const remindedDay = route.params?.remindedDay;

  // An adult's Undo must not go over with the phone.
  useEffect(hideToast, []);
  // Arriving counts as use: at launch, by a reminder, or back from another screen.
  useLayoutEffect(noteUse, [route.params]);
  useFocusEffect(noteUse);
  useWhileIdle(IDLE_MS.tidy, () => remindedDay && navigation.setParams({ remindedDay: undefined }));

  const allowed = children.filter(({ id }) =>
    boardOpen ? boardChildIds.includes(id) : id === childId,
  );
  const child = allowed.find(({ id }) => id === childId) ?? allowed[0];
  // Another phone can remove the child meanwhile. The board then turns to a sibling.
  useEffect(() => {
    if (child && child.id !== childId) setChildId(child.id);
  }, [child, childId, setChildId]);

  if (!child) {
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
    <GestureHandlerRootView>
      {boardOpen ? (
        <FamilyBoard onBoard={allowed} chosen={child} remindedDay={remindedDay} />
      ) : (
        <ChildView child={child} remindedDay={remindedDay} />
      )}
    </GestureHandlerRootView>
  );
}
