import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shadows, sizes, spacing, springs } from "@/constants/theme";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { usePalette } from "@/hooks/usePalette";
import { AboveKeyboard } from "./AboveKeyboard";
import { AppText } from "./AppText";
import { ConfirmHost } from "./confirm";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { admitTap } from "./TapShield";
import { ToastHost } from "./toast";

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap outside, Escape and the back button. */
  onClose: () => void;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = 120;

export function Sheet({ visible, ...rest }: SheetProps) {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ title, subtitle, onClose, footer, children }: Omit<SheetProps, "visible">) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withSpring(0, { ...springs.glide, overshootClamping: true })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const homeBar = useKeyboardOpen() ? 0 : insets.bottom;
  const ground = {
    backgroundColor: palette.page,
    borderColor: palette.border,
    paddingBottom: homeBar + spacing.md,
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View
          testID="sheet-outside"
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => admitTap(title, event) && onClose()}
          style={[styles.outside, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, ground, rising]}>
          <View style={styles.head}>
            <View style={styles.titles}>
              <AppText
                variant="heading"
                role="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="x" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </AboveKeyboard>
      <ToastHost inSheet />
      <ConfirmHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: {
    ...shadows.floating,
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopStartRadius: 28,
    borderTopEndRadius: 28,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
    paddingStart: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, gap: spacing.sm },
});
