import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui";
import { NewPinPad } from "./NewPinPad";
import { useChildLock } from "./useChildLock";

interface PinSetupProps {
  title: string;
  /** Called once the new PIN is in force. */
  onSet: () => void;
  onClose: () => void;
}

export function PinSetup({ title, onSet, onClose }: PinSetupProps) {
  const { t } = useTranslation();
  const lock = useChildLock();

  function keep(pin: string) {
    // The sheet goes first: iOS keeps a modal on screen when the screen beneath it is removed.
    onClose();
    lock.setPin(pin);
    onSet();
  }

  return (
    <Sheet visible title={title} subtitle={t("child.pin.setWhy")} onClose={onClose}>
      <NewPinPad onChosen={keep} />
    </Sheet>
  );
}
