import { Screen } from "@/components/ui";

export function FamilyScreen() {
  return <Screen title="Family">{null}</Screen>;
}
