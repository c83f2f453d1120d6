import { Screen } from "@/components/ui";

export function ChildHomeScreen() {
  return <Screen title="ChildHome">{null}</Screen>;
}
