import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PinPad } from "./PinPad";

/** Asks for a PIN twice. */
export function NewPinPad({ onChosen }: { onChosen: (pin: string) => void }) {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  function take(pin: string) {
    if (pin === first) return onChosen(pin);
    setDiffered(first !== null);
    setFirst(first === null ? pin : null);
  }

  const prompt = first !== null ? "repeat" : differed ? "differed" : "choose";
  return <PinPad prompt={t(`child.pin.${prompt}`)} onEntered={take} />;
}
