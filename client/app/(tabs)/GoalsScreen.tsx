import { Screen } from "@/components/ui";
import { TabHeader } from "@/src/navigation/TabHeader";

export function GoalsScreen() {
  return <Screen header={<TabHeader title="Goals" />}>{null}</Screen>;
}
