import { Button } from "@/components/ui";

export interface AppleButtonProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function AppleButton(props: AppleButtonProps) {
  return <Button variant="light" {...props} />;
}
