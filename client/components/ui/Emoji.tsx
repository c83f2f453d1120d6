import { Text } from "react-native";
import { usePalette } from "@/hooks/usePalette";

interface EmojiProps {
  children: string;
  size?: number;
}

/** An emoji used as a picture: it keeps its size, and screen readers pass over it. */
export function Emoji({ children, size = 26 }: EmojiProps) {
  // Android draws emoji with the text colour's opacity, and its default is translucent.
  const color = usePalette().text;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ color, fontSize: size, lineHeight: size * 1.25, textAlign: "center" }}
    >
      {children}
    </Text>
  );
}
