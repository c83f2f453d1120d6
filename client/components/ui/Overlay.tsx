import { type ReactNode, useEffect } from "react";
import { Modal, type ModalProps } from "react-native";
import { useBackCloses } from "@/src/navigation/backButton";
import { leaveEscapeToInputMethod } from "./inputMethodEscape";
import { shieldRecentTap, TapShield } from "./TapShield";
import { usePresentation } from "./usePresentation";

interface OverlayProps {
  label: string;
  /** Called by Escape and the back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Unless told, an iPhone turns the screen upright to show a modal. */
const ORIENTATIONS: ModalProps["supportedOrientations"] = ["portrait", "landscape"];

/** Covers the whole screen. It does not animate, so that the next one need not wait for it to close. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useBackCloses(onClose);
  useEffect(leaveEscapeToInputMethod, []);
  useEffect(() => {
    shieldRecentTap();
    return shieldRecentTap;
  }, []);
  const { attempt, onShow } = usePresentation();
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
    </Modal>
  );
}
