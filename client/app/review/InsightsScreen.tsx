import { Screen } from "@/components/ui";

export function InsightsScreen() {
  return <Screen title="Insights">{null}</Screen>;
}
