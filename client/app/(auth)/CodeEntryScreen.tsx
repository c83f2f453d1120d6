import { Screen } from "@/components/ui";

export function CodeEntryScreen() {
  return <Screen title="CodeEntry">{null}</Screen>;
}
