import { Screen } from "@/components/ui";

export function FamilySetupScreen() {
  return <Screen title="FamilySetup">{null}</Screen>;
}
