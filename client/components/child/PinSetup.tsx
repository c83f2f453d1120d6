import type { Member } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui";
import { PinPad } from "./PinPad";
import { useChildLock } from "./useChildLock";

interface PinSetupProps {
  child: Member;
  onClose: () => void;
}

/** Asks for a PIN twice, then locks the phone to the child. */
export function PinSetup({ child, onClose }: PinSetupProps) {
  const { t } = useTranslation();
  const lock = useChildLock();
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  function take(pin: string) {
    if (pin === first) {
      // The sheet goes first: iOS keeps a modal on screen when the screen beneath it is removed.
      onClose();
      lock.enterWithNewPin(child.id, pin);
    } else {
      setDiffered(first !== null);
      setFirst(first === null ? pin : null);
    }
  }

  return (
    <Sheet
      visible
      title={t("child.pin.setTitle", { name: child.displayName })}
      subtitle={t("child.pin.setWhy")}
      onClose={onClose}
    >
      <PinPad
        prompt={t(
          first !== null
            ? "child.pin.repeat"
            : differed
              ? "child.pin.differed"
              : "child.pin.choose",
        )}
        onEntered={take}
      />
    </Sheet>
  );
}
