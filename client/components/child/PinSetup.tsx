import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui";
import { NewPinPad } from "./NewPinPad";
import { usePin } from "./usePin";

interface PinSetupProps {
  title: string;
  /** Called once the new PIN is in force. */
  onSet: () => void;
  onClose: () => void;
}

export function PinSetup({ title, onSet, onClose }: PinSetupProps) {
  const { t } = useTranslation();
  const { setPin } = usePin();

  function keep(pin: string) {
    // The sheet goes first: iOS keeps a modal on screen when the screen beneath it is removed.
    onClose();
    setPin(pin);
    onSet();
  }

  return (
    <Sheet visible title={title} subtitle={t("child.pin.setWhy")} onClose={onClose}>
      <NewPinPad onChosen={keep} />
    </Sheet>
  );
}
