import type { Provider } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { AppleButton } from "./AppleButton";

export interface ProviderButtonProps {
  provider: Provider;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, ...button }: ProviderButtonProps) {
  const { t } = useTranslation();
  const label = t(`auth.signIn.${provider}`);
  if (provider === "apple") return <AppleButton label={label} {...button} />;
  return <Button variant="light" label={label} {...button} />;
}
