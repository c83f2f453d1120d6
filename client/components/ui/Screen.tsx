import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/constants/theme";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { usePalette } from "@/hooks/usePalette";
import { AboveKeyboard } from "./AboveKeyboard";
import { ScreenHeader } from "./ScreenHeader";

interface ScreenProps {
  children: ReactNode;
  /** With a title the screen gets the standard header and its back arrow. */
  title?: string;
  subtitle?: string;
  headerEnd?: ReactNode;
  onBack?: () => void;
  /** A header of the screen's own, in place of the standard one. */
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** Turn off when the content is its own list, and pad that with `useBottomClearance`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The space that scrolling content leaves at its end, for the tab bar and the home bar. */
export function useBottomClearance(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return bottom + spacing.xl + (inTabs ? sizes.tabBar.height + sizes.tabBar.margin : 0);
}

export function Screen({
  children,
  title,
  subtitle,
  headerEnd,
  onBack,
  header,
  footer,
  backdrop,
  scroll = true,
  scrollRef,
  padded = true,
  contentStyle,
  testID,
}: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const content = [styles.column, padded && styles.padded];
  const safe = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View testID={testID} style={[styles.fill, { backgroundColor: palette.page }]}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <AboveKeyboard style={[styles.fill, safe]}>
        <View style={styles.column}>
          {header}
          {title !== undefined && (
            <ScreenHeader title={title} subtitle={subtitle} end={headerEnd} onBack={onBack} />
          )}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              content,
              styles.scrolled,
              { paddingBottom: footer ? spacing.xl : clearance },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[content, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <ScreenFooter ruled={!backdrop}>{footer}</ScreenFooter>}
      </AboveKeyboard>
    </View>
  );
}

function ScreenFooter({ ruled, children }: { ruled: boolean; children: ReactNode }) {
  const palette = usePalette();
  const clearance = useBottomClearance();
  // The keyboard covers the home bar, so its room is given back to the form.
  const paddingBottom = useKeyboardOpen() ? spacing.md : clearance - spacing.md;
  return (
    <View
      style={ruled && { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border }}
    >
      <View style={[styles.column, styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.lg },
  scrolled: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, gap: spacing.sm },
});
