import { childrenOf, goalsOf } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { GoneScreen } from "@/components/editor/GoneScreen";
import { NewGoalEditor } from "@/components/editor/NewGoalEditor";
import { SavedGoalEditor } from "@/components/editor/SavedGoalEditor";
import { EmptyState, Screen } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

/** Only this screen has gestures, so their root is here and launch loads none of their code. */
export function GoalEditorScreen(props: RouteProps<"GoalEditor">) {
  return (
    <GestureHandlerRootView>
      <GoalEditor {...props} />
    </GestureHandlerRootView>
  );
}

function GoalEditor({ route, navigation }: RouteProps<"GoalEditor">) {
  const { t } = useTranslation();
  const { goalId, childId, copyOf } = route.params ?? {};
  const goal = useFamily((data) => goalsOf(data).find(({ id }) => id === (goalId ?? copyOf)));
  const children = useFamily(childrenOf);

  if (goalId) {
    return goal ? <SavedGoalEditor key={goalId} goal={goal} /> : <GoneScreen kind="goal" />;
  }

  const child = children.find(({ id }) => id === childId) ?? children[0];
  if (child) return <NewGoalEditor childId={child.id} original={goal} />;

  const addChild = () => navigation.navigate("MemberEditor");
  return (
    <Screen title={t("editor.goal.newTitle")}>
      <EmptyState
        icon="user-plus"
        title={t("editor.goal.noChildTitle")}
        message={t("editor.goal.noChildMessage")}
        action={{ label: t("editor.goal.addChild"), onPress: addChild }}
      />
    </Screen>
  );
}
