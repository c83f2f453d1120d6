import { StyleSheet, View } from "react-native";
import { radii, sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  variant?: "plain" | "tinted" | "filled";
  /** A dot for something new. The label should say so too. */
  marked?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  color,
  variant = "plain",
  marked,
  ...rest
}: IconButtonProps) {
  const palette = usePalette();
  const [backgroundColor, ink] = {
    plain: [undefined, palette.text],
    tinted: [palette.tint, palette.accentStrong],
    filled: [palette.accentStrong, palette.onAccent],
  }[variant];
  return (
    <Touchable
      {...rest}
      role="button"
      aria-label={label}
      style={[styles.button, { backgroundColor }, rest.disabled && styles.off]}
    >
      <Icon name={icon} color={color ?? ink} />
      {marked && (
        <View
          style={[styles.mark, { backgroundColor: palette.heart, borderColor: palette.page }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  mark: {
    position: "absolute",
    top: 7,
    end: 6,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
  },
  off: { opacity: 0.3 },
});
