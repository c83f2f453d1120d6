import { Screen } from "@/components/ui";

export function StepEditorScreen() {
  return <Screen title="StepEditor">{null}</Screen>;
}
