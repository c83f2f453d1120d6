import { Screen } from "@/components/ui";

export function ChildTrailsScreen() {
  return <Screen title="ChildTrails">{null}</Screen>;
}
