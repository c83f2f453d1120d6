import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import { Painting } from "@/components/trail/art/Painting";
import { AppText } from "@/components/ui";
import { radii, shadows, springs } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { SCENE_SIDE, WELCOME_STONES, welcomeScene } from "./welcomeScene";

interface StoneProps {
  stone: (typeof WELCOME_STONES)[number];
  turn: number;
  scale: number;
}

const STONE_DELAY_MS = 260;

function Stone({ stone, turn, scale }: StoneProps) {
  const { onGradient } = usePalette();
  const grown = useSharedValue(0);
  useEffect(
    () => grown.set(withDelay((turn + 1) * STONE_DELAY_MS, withSpring(1, springs.pop))),
    [grown, turn],
  );
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: grown.get() }] }));
  const size = stone.size * scale;
  // A picture keeps its left and right in every language.
  const place = { left: stone.x * scale - size / 2, top: stone.y * scale - size / 2 };
  const look = { width: size, height: size, borderColor: stone.color, backgroundColor: onGradient };
  return (
    <Animated.View style={[styles.stone, place, look, growing]}>
      <AppText allowFontScaling={false} style={{ fontSize: size / 2, lineHeight: size * 0.7 }}>
        {stone.picture}
      </AppText>
    </Animated.View>
  );
}

interface WelcomeTrailProps {
  side: number;
}

/** A trail seen through an arched window, its first stones landing one by one. */
export function WelcomeTrail({ side }: WelcomeTrailProps) {
  const { isDark, tintBorder } = usePalette();
  const drawing = useMemo(() => welcomeScene(), []);
  const scale = side / SCENE_SIDE;
  const arch = { borderTopStartRadius: side / 2, borderTopEndRadius: side / 2 };
  return (
    <View aria-hidden style={[styles.window, arch, { borderColor: tintBorder }]}>
      <View style={{ width: side, height: side }}>
        <Painting
          drawing={drawing}
          night={isDark}
          width={SCENE_SIDE}
          height={SCENE_SIDE}
          scale={scale}
        />
        {WELCOME_STONES.map((stone, turn) => (
          <Stone key={stone.picture} stone={stone} turn={turn} scale={scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    ...shadows.floating,
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 4,
    borderRadius: radii.lg,
  },
  stone: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderBottomWidth: 4.5,
  },
});
