import { Screen } from "@/components/ui";

export function GoalDetailScreen() {
  return <Screen title="GoalDetail">{null}</Screen>;
}
