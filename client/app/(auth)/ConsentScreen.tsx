import { Screen } from "@/components/ui";

export function ConsentScreen() {
  return <Screen title="Consent">{null}</Screen>;
}
