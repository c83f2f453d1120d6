import Feather from "@expo/vector-icons/Feather";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Feather.glyphMap;

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, size = 22, color }: GlyphProps) {
  const palette = usePalette();
  return <Feather name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
