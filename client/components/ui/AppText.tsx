import { memo } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { typeScale } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { browserTextScale } from "@/src/services/browserTextScale";

export type TextTone =
  | "text"
  | "secondary"
  | "accent"
  | "danger"
  | "heart"
  | "milestone"
  | "onAccent"
  | "onBar"
  | "onGradient"
  | "onMember";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  center?: boolean;
}

export const AppText = memo(function AppText(props: AppTextProps) {
  const { variant = "body", tone = "text", center, style, ...rest } = props;
  const palette = usePalette();
  const color = palette[tone === "accent" ? "accentStrong" : tone];
  const look = [styles.text, typeScale[variant], { color }, center && styles.center, style];
  const enlarged = browserTextScale !== 1 && enlarge(StyleSheet.flatten(look), rest);
  return <Text {...rest} style={[look, enlarged]} />;
});

/** Does in a browser what the phones do with the reader's text size. */
export function enlarge(
  { fontSize, lineHeight }: TextStyle,
  { allowFontScaling = true, maxFontSizeMultiplier }: TextProps = {},
): TextStyle {
  const scale = allowFontScaling
    ? Math.min(browserTextScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

const styles = StyleSheet.create({
  // Lets a long word break in a browser, as it does on a phone.
  text: { minWidth: 0, maxWidth: "100%" },
  center: { textAlign: "center" },
});
