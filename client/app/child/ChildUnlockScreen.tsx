import { Screen } from "@/components/ui";

export function ChildUnlockScreen() {
  return <Screen title="ChildUnlock">{null}</Screen>;
}
