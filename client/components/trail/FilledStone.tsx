import { stoneFace, type Stone } from "@family-trail/core/trail";
import { t } from "i18next";
import { memo, useDeferredValue, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { shallowEqual } from "react-redux";
import { Emoji, Touchable } from "@/components/ui";
import { springs } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { INK } from "./art/colour";
import { STONE_SLANT } from "./art/markers";

interface FilledStoneProps {
  goalId: string;
  stone: Stone;
  scale: number;
  /** Leave out where the whole card is one button. */
  onPress?: (place: number) => void;
}

function Pop({ children }: { children: ReactNode }) {
  const size = useSharedValue(0.4);
  const opacity = useSharedValue(0);
  useEffect(() => {
    size.set(withSpring(1, springs.pop));
    opacity.set(withTiming(1, { duration: 160, reduceMotion: ReduceMotion.Never }));
  }, [opacity, size]);
  const popping = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ perspective: 1000 }, { scale: size.get() }],
  }));
  return <Animated.View style={popping}>{children}</Animated.View>;
}

function labelOf(place: number, face: NonNullable<ReturnType<typeof stoneFace>>): string {
  const name = face.ownerName ?? t("trail.someone");
  const stone = t("trail.stone", {
    place,
    name,
    title: face.title,
    day: formatDay(face.date, "long"),
  });
  return face.cheers ? t("trail.stoneCheered", { stone, count: face.cheers }) : stone;
}

/** A stone's picture and its owner's colour, once earned. Each watches its own tick and no other. */
export const FilledStone = memo(function FilledStone({
  goalId,
  stone,
  scale,
  onPress,
}: FilledStoneProps) {
  const face = useDeferredValue(
    useFamily((data) => stoneFace(data, goalId, stone.place), shallowEqual),
  );
  const [seenEmpty, setSeenEmpty] = useState(!face);
  if (!face) {
    if (!seenEmpty) setSeenEmpty(true);
    return null;
  }

  const size = stone.radius * 2 * scale;
  const spot = [
    styles.spot,
    {
      width: size,
      height: size,
      start: stone.x * scale - size / 2,
      top: stone.y * scale - size / 2,
    },
  ];
  const rim = {
    width: size * 0.96,
    height: size * STONE_SLANT,
    padding: size * 0.055,
    paddingBottom: size * 0.12,
    backgroundColor: face.color ?? INK.slate,
  };
  const pebble = (
    <View style={[styles.rim, rim]}>
      <View style={styles.face}>
        <Emoji size={size * 0.43}>{face.picture}</Emoji>
      </View>
    </View>
  );
  const content = seenEmpty ? <Pop>{pebble}</Pop> : pebble;
  return onPress ? (
    <Touchable
      role="button"
      aria-label={labelOf(stone.place, face)}
      testID="stone"
      onPress={() => onPress(stone.place)}
      style={spot}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="mini-stone" style={spot}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  spot: { position: "absolute", alignItems: "center", justifyContent: "center" },
  rim: { borderRadius: "50%" },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: "50%",
    backgroundColor: INK.white,
  },
});
