import { type ReactNode, useEffect, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

interface PopInProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const POP_MS = 320;
const scaled = (scale: number) => ({ transform: [{ scale }] });
const POP = css.keyframes({ from: scaled(0.55), "55%": scaled(1.14), to: scaled(1) });
const FADE = css.keyframes({ from: { opacity: 0.4 } });

/** Springs into place as it mounts, and shows from its first frame. With reduced motion it fades. */
export function PopIn({ style, children }: PopInProps) {
  const calm = useReducedMotion();
  // An animation that stayed on would play again each time its screen came back into view.
  const [over, setOver] = useState(false);
  useEffect(() => {
    const ending = setTimeout(() => setOver(true), POP_MS * 2);
    return () => clearTimeout(ending);
  }, []);
  const popping = { animationName: calm ? FADE : POP, animationDuration: POP_MS };
  return <Animated.View style={[style, !over && popping]}>{children}</Animated.View>;
}
