import { Screen } from "@/components/ui";

export function ReviewDataScreen() {
  return <Screen title="ReviewData">{null}</Screen>;
}
