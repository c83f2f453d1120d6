import { memoByKey } from "@family-trail/core";
import { WALKER_RADIUS, type Point } from "@family-trail/core/trail";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { MemberAvatar } from "@/components/ui";
import { radii } from "@/constants/theme";
import { INK } from "./art/colour";
import { alongLeg, type Leg } from "./leg";

interface WalkerProps {
  memberId: string;
  leg: Leg;
  /** Where the head is over a stone, in drawing units. */
  locate: (place: number) => Point;
  scale: number;
  /** What a screen reader says of it. Leave out where its card speaks for it. */
  label?: string;
}

const HOP_HEIGHT = 22;

/** The child's avatar, as a pin over its stone. */
export function Walker({ memberId, leg, locate, scale, label }: WalkerProps) {
  const radius = WALKER_RADIUS * scale;
  const headAt = memoByKey(locate);
  const moving = alongLeg(leg, (place, time) => {
    const [behind, ahead] = [headAt(Math.floor(place)), headAt(Math.ceil(place))];
    const share = place - Math.floor(place);
    const air = Math.sin(share * Math.PI);
    const x = behind.x + (ahead.x - behind.x) * share;
    const y = behind.y + (ahead.y - behind.y) * share - air * HOP_HEIGHT;
    return {
      opacity: leg.fades ? time : 1,
      transform: [
        { translateX: x * scale - radius },
        { translateY: y * scale - radius },
        { scaleY: 1 + air * 0.08 },
      ],
    };
  });

  const tip = radius * 0.7;
  return (
    <Animated.View
      accessible={!!label}
      role="img"
      aria-label={label}
      testID="walker"
      style={[styles.walker, { width: radius * 2, height: radius * 2 }, moving]}
    >
      <View style={[styles.pointer, { width: tip, height: tip, bottom: -tip * 0.22 }]} />
      <MemberAvatar memberId={memberId} size={radius * 1.7} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: {
    position: "absolute",
    top: 0,
    start: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: INK.white,
    boxShadow: `0 2px 6px ${INK.shadow}55`,
    pointerEvents: "none",
  },
  pointer: {
    position: "absolute",
    borderRadius: 2,
    backgroundColor: INK.white,
    transform: [{ rotate: "45deg" }],
  },
});
