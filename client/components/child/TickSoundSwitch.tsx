import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui";
import { usePref } from "@/hooks/usePref";
import { playTickSound } from "@/src/services/tickSound";

/** Turning it on plays the sound, so that the adult hears what they chose. */
export function TickSoundSwitch() {
  const { t } = useTranslation();
  const [isOn, setIsOn] = usePref("tickSound");
  return (
    <SwitchRow
      label={t("child.settings.sound")}
      detail={t("child.settings.soundDetail")}
      value={isOn}
      onChange={(on) => {
        setIsOn(on);
        if (on) playTickSound();
      }}
    />
  );
}
