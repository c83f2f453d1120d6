import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { StyleSheet } from "react-native";
import { radii, sizes } from "@/constants/theme";
import type { AppleButtonProps } from "./AppleButton";

/** On iOS, Apple expects its own button. */
export function AppleButton({ label, disabled, onPress }: AppleButtonProps) {
  return (
    <AppleAuthenticationButton
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.md}
      onPress={() => disabled || onPress()}
      style={[styles.button, disabled && styles.off]}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.control },
  off: { opacity: 0.45 },
});
