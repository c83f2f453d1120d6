import { StyleSheet, View } from "react-native";
import { radii } from "@/constants/theme";
import { AppText } from "./AppText";
import { initialOf } from "./initials";
import { Photo } from "./Photo";

interface AvatarProps {
  name: string;
  /** In place of the name's own initial. */
  initials?: string;
  color: string;
  /** A JPEG in base64. */
  photo?: string | null;
  size?: number;
}

/** Decoration only: the name is always written or spoken beside it. */
export function Avatar({ name, initials = initialOf(name), color, photo, size = 40 }: AvatarProps) {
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
          {initials}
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
