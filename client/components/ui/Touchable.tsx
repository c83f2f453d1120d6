import { type KeyboardEvent, type Ref, useEffect, useId } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { admitTap, shieldRecentTap } from "./TapShield";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  role: Role;
  "aria-label": string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it cannot be written without a role and a label. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const id = useId();
  const label = rest["aria-label"];
  // A button that goes, or turns into another, must not pass a second tap on.
  const meaning = rest.role === "button" && label;
  useEffect(() => () => shieldRecentTap(id), [id, meaning]);
  // react-native-web answers the space bar for buttons only.
  const keyboard = Platform.OS === "web" &&
    rest.role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!event.repeat && !rest.disabled) onPress();
      },
    };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      onPress={(event) => admitTap(id, event) && onPress()}
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  control: { userSelect: "none" },
  pressed: { opacity: 0.65 },
});
