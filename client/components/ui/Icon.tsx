import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Feather.glyphMap;

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decoration only: the control around an icon carries the label. It is a plain letter of the icon
 * font, which the app loads at launch; `<Feather>` would look for that font again for each icon.
 */
export const Icon = memo(function Icon({ name, size = 22, color }: GlyphProps) {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? palette.text }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: "none" },
});
