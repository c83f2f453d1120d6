import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { useAnnouncement } from "./Field";
import { Touchable } from "./Touchable";

interface ToastOptions {
  undo?: () => void;
  /** Any other single action. */
  action?: { label: string; onPress: () => void };
}

/** A press on a button that is still sliding in can miss it. */
const AT_ONCE = { type: "timing", duration: 0 } as const;

let showing: ToastShowParams | null = null;

export function showToast(text: string, options: ToastOptions = {}): void {
  showing = {
    type: "note",
    text1: text,
    props: options,
    visibilityTime: options.undo || options.action ? 8000 : 4000,
    onHide: () => (showing = null),
  };
  Toast.show(showing);
}

export const hideToast = (): void => Toast.hide();

let lift = 0;
const lifted = new Set<() => void>();

function watchLift(listener: () => void) {
  lifted.add(listener);
  return () => lifted.delete(listener);
}

/** Keeps toasts clear of something this high that floats over the tab bar. Zero lets them down. */
export function keepToastsAbove(height: number): void {
  lift = height;
  lifted.forEach((listener) => listener());
}

/** Mounted at the root and in each sheet, because nothing else can draw above a native modal. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }) {
  const insets = useSafeAreaInsets();
  // A toast raised by a closing sheet moves to the host below it.
  useEffect(
    () => () => {
      if (!inSheet) showing = null;
      if (showing) Toast.show(showing);
    },
    [inSheet],
  );
  return (
    <Toast
      config={toastLooks}
      animationConfig={AT_ONCE}
      position={inSheet ? "top" : "bottom"}
      topOffset={insets.top + spacing.lg}
      bottomOffset={insets.bottom + sizes.tabBar.height + sizes.tabBar.margin + spacing.md}
    />
  );
}

const toastLooks: ToastConfig = {
  note: ({ text1 = "", isVisible, props }) => isVisible && <ToastNote text={text1} {...props} />,
};

function ToastNote({ text, undo, action }: ToastOptions & { text: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const button = undo ? { label: t("common.undo"), onPress: undo } : action;
  // The library fixes its own offset as a toast is shown, and one may be showing already.
  const marginBottom = useSyncExternalStore(watchLift, () => lift);
  useAnnouncement(text);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        !button && styles.untouchable,
        { backgroundColor: palette.bar, borderColor: palette.barEdge, marginBottom },
      ]}
    >
      <AppText
        variant="label"
        tone="onBar"
        numberOfLines={4}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </AppText>
      {button && (
        <Touchable
          role="button"
          aria-label={button.label}
          onPress={() => {
            hideToast();
            button.onPress();
          }}
          style={styles.button}
        >
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={1.5}
            style={{ color: palette.barAccent }}
          >
            {button.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    width: "90%",
    maxWidth: 480,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  // With nothing to press, a toast lets taps through to what it covers.
  untouchable: { pointerEvents: "none" },
  text: { flex: 1, margin: spacing.md },
  button: { minHeight: sizes.touch, justifyContent: "center", paddingHorizontal: spacing.md },
});
