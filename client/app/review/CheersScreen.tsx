import { Screen } from "@/components/ui";

export function CheersScreen() {
  return <Screen title="Cheers">{null}</Screen>;
}
