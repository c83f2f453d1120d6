import type { KeyboardEvent, Ref } from "react";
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

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  role: Role;
  "aria-label": string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it cannot be written without a role and a label. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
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
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
