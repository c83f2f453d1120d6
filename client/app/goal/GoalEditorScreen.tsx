import { Screen } from "@/components/ui";

export function GoalEditorScreen() {
  return <Screen title="GoalEditor">{null}</Screen>;
}
