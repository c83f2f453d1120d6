import { Screen } from "@/components/ui";
import { TabHeader } from "@/src/navigation/TabHeader";

export function ScheduleScreen() {
  return <Screen header={<TabHeader title="Schedule" />}>{null}</Screen>;
}
