import { Screen } from "@/components/ui";
import { TabHeader } from "@/src/navigation/TabHeader";

export function TodayScreen() {
  return <Screen header={<TabHeader title="Today" />}>{null}</Screen>;
}
