import { Screen } from "@/components/ui";

export function UnsentChangesScreen() {
  return <Screen title="UnsentChanges">{null}</Screen>;
}
