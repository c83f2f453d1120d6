import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";
import { palettes, radii } from "@/constants/theme";

interface QrCodeProps {
  text: string;
  label: string;
}

const SIDE = 176;
const QUIET_ZONE = 4;

/** Dark on light in both modes, since some cameras read nothing else. */
export function QrCode({ text, label }: QrCodeProps) {
  const { data, size } = encode(text, { border: QUIET_ZONE, ecc: "M" });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join("")} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "center", borderRadius: radii.sm, backgroundColor: palettes.light.page },
});
