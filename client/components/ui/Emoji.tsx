import { memo } from "react";
import { Text, type TextProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";

interface EmojiProps extends Pick<TextProps, "style" | "testID"> {
  children: string;
  size?: number;
}

/** An emoji used as a picture: it keeps its size, and screen readers pass over it. */
export const Emoji = memo(function Emoji({ children, size = 26, style, testID }: EmojiProps) {
  // Android draws emoji with the text colour's opacity, and its default is translucent.
  const color = usePalette().text;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      testID={testID}
      style={[{ color, fontSize: size, lineHeight: size * 1.25, textAlign: "center" }, style]}
    >
      {children}
    </Text>
  );
});
