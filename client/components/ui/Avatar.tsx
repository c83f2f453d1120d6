import { StyleSheet, View } from "react-native";
import { radii } from "@/constants/theme";
import { AppText } from "./AppText";
import { Photo } from "./Photo";

interface AvatarProps {
  name: string;
  color: string;
  /** A JPEG in base64. */
  photo?: string | null;
  size?: number;
}

/** The first letter or digit; a name of emoji alone keeps its first one whole. */
export function initialOf(name: string): string {
  const letter = /[\p{L}\p{N}]\p{M}*/u.exec(name);
  const symbol = /\p{RI}{2}|\S(?:\p{EMod}|\p{M}|\u200d\S)*/u.exec(name);
  return (letter ?? symbol)?.[0].toUpperCase() ?? "";
}

/** Decoration only: the name is always written or spoken beside it. */
export function Avatar({ name, color, photo, size = 40 }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      {photo ? (
        <Photo uri={`data:image/jpeg;base64,${photo}`} />
      ) : (
        <AppText
          variant="heading"
          tone="onMember"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initialOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
  },
});
