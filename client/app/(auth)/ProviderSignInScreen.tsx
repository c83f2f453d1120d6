import { Screen } from "@/components/ui";

export function ProviderSignInScreen() {
  return <Screen title="ProviderSignIn">{null}</Screen>;
}
