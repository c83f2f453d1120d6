import { memoByKey } from "@family-trail/core";
import { between, type Stand } from "@family-trail/core/trail";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import type { Pose } from "@/components/companions/art/poses";
import { Companion } from "@/components/companions/Companion";
import { MemberAvatar } from "@/components/ui";
import { radii } from "@/constants/theme";
import { INK } from "./art/colour";
import { alongLeg, type Leg } from "./leg";
import { motion } from "./motion";
import { overBox, overDisc } from "./placing";
import { siteAt } from "./sites";
import type { Trail } from "./useTrail";

interface WalkerProps {
  trail: Trail;
  leg: Leg;
  /** Where the feet are on a stone, in drawing units. */
  locate: (place: number) => Stand;
  /** The side of its square, in drawing units. */
  size: number;
  scale: number;
  /** What a screen reader says of it. Leave out where its card speaks for it. */
  label?: string;
}

/** As shares of the walker's square. */
const HOP_HEIGHT = 0.26;
const FEET = 0.96;
const BALLOON = { x: 0.03, y: 0.17, radius: 0.19 };
const STRING = { x: 0.17, y: 0.3, width: 0.016, height: 0.54 };
const PIN = { x: 0.5, y: 0.58, radius: 0.3 };
const PIN_TIP = { x: 0.5, y: 0.84, radius: 0.09 };

const turned = (scaleX: number) => ({ transform: [{ scaleX }] });

function poseOf(trail: Trail, { to, duration, fades }: Leg): Pose {
  if (duration > 0 && !fades) return "walking";
  const site = siteAt(trail, to);
  if (trail.resting && site !== "end") return "resting";
  return site === null ? "standing" : "glad";
}

interface FigureProps {
  memberId: string;
  side: number;
}

interface CarrierProps extends FigureProps {
  pose: Pose;
  facing: number;
  /** The balloon trails behind, unless the picture ends there. */
  hasRoomBehind: boolean;
}

/** The child's companion, who carries their avatar as a balloon. */
function Carrier({ memberId, side, pose, facing, hasRoomBehind }: CarrierProps) {
  const calm = useReducedMotion();
  const jumping = motion(pose === "glad" && !calm ? 900 : 0, 12, (time) => {
    // It lies down beside the path, not across the stones.
    const lift = pose === "resting" ? 1 : Math.abs(Math.sin(time * Math.PI * 2));
    return { transform: [{ translateY: -lift * side * 0.12 }] };
  });
  const balloonSide = turned(hasRoomBehind ? facing : -facing);
  return (
    <Animated.View style={jumping}>
      <View style={[StyleSheet.absoluteFill, balloonSide]}>
        <View style={[overBox(STRING, side), styles.string]} />
        <View style={[overDisc(BALLOON, side), styles.rim, balloonSide]}>
          <MemberAvatar memberId={memberId} size={side * BALLOON.radius * 1.72} />
        </View>
      </View>
      <View style={turned(facing)}>
        <Companion memberId={memberId} pose={pose} size={side} />
      </View>
    </Animated.View>
  );
}

function Pin({ memberId, side }: FigureProps) {
  return (
    <>
      <View style={[overDisc(PIN, side), styles.rim, styles.raised]} />
      <View style={[overDisc(PIN_TIP, side), styles.tip]} />
      <View style={overDisc(PIN, side)}>
        <MemberAvatar memberId={memberId} size={side * PIN.radius * 1.7} />
      </View>
    </>
  );
}

/** The child on their stone: a companion in a landscape, and a pin on a map. */
export function Walker({ trail, leg, locate, size, scale, label }: WalkerProps) {
  const side = size * scale;
  const isMap = trail.look === "map";
  const standAt = memoByKey(locate);
  const moving = alongLeg(leg, (place, time) => {
    const [behind, ahead] = [standAt(Math.floor(place)), standAt(Math.ceil(place))];
    const share = place - Math.floor(place);
    const air = isMap ? 0 : Math.sin(share * Math.PI);
    return {
      opacity: leg.fades ? time : 1,
      transform: [
        { translateX: between(behind.x, ahead.x, share) * scale - side / 2 },
        {
          translateY: between(behind.y, ahead.y, share) * scale - side * (FEET + air * HOP_HEIGHT),
        },
        { scaleY: 1 + air * 0.06 },
      ],
    };
  });

  const figure = { memberId: trail.childId, side };
  const { facing } = standAt(leg.from < leg.to ? leg.to - 1 : leg.to);
  return (
    <Animated.View
      accessible={!!label}
      role="img"
      aria-label={label}
      testID="walker"
      style={[styles.walker, { width: side, height: side }, moving]}
    >
      {isMap ? (
        <Pin {...figure} />
      ) : (
        <Carrier
          {...figure}
          pose={poseOf(trail, leg)}
          facing={facing}
          hasRoomBehind={standAt(leg.to).x > size * 0.7}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: { position: "absolute", top: 0, start: 0, pointerEvents: "none" },
  string: { backgroundColor: INK.white, transform: [{ rotate: "-32deg" }] },
  rim: { borderRadius: radii.pill, backgroundColor: INK.white },
  raised: { boxShadow: `0 2px 6px ${INK.shadow}66` },
  tip: { borderRadius: 2, backgroundColor: INK.white, transform: [{ rotate: "45deg" }] },
});
