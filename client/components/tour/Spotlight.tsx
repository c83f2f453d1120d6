import { useEffect, useRef, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { shallowEqual } from "react-redux";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { type TourTargetId, tourTargets } from "./TourTarget";

interface SpotlightProps {
  targetId: TourTargetId;
}

const MEASURE_EVERY_MS = 150;
const MARGIN = 4;

function roundedBox({ x, y, width, height }: LayoutRectangle): string {
  const r = Math.min(radii.lg, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx: number, dy: number) => `a${r},${r} 0 0 1 ${dx * r},${dy * r}`;
  return (
    `M${x + r},${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

/** Larger than any screen. */
const EVERYWHERE = "M0,0H9999V9999H0z";

/** Dims all but the target. It takes no touches, so the screen beneath stays live. */
export function Spotlight({ targetId }: SpotlightProps) {
  const palette = usePalette();
  const frame = useRef<View>(null);
  const [hole, setHole] = useState<LayoutRectangle | null>(null);

  // No event tells of a target that scrolled or whose parent moved.
  useEffect(() => {
    const follow = () =>
      frame.current?.measureInWindow((frameX, frameY, frameWidth) => {
        const target = tourTargets.get(targetId);
        if (!target) return setHole(null);
        target.measureInWindow((targetX, targetY, width, height) => {
          const x = Math.max(targetX - frameX - MARGIN, MARGIN);
          const end = Math.min(targetX - frameX + width + MARGIN, frameWidth - MARGIN);
          const y = targetY - frameY - MARGIN;
          const next = width ? { x, y, width: end - x, height: height + 2 * MARGIN } : null;
          setHole((before) => (shallowEqual(before, next) ? before : next));
        });
      });
    follow();
    const timer = setInterval(follow, MEASURE_EVERY_MS);
    return () => clearInterval(timer);
  }, [targetId]);

  return (
    <View ref={frame} collapsable={false} aria-hidden style={styles.frame}>
      {hole && (
        <Svg width="100%" height="100%">
          <Path d={EVERYWHERE + roundedBox(hole)} fillRule="evenodd" fill={palette.scrim} />
          <Path
            testID="tour-spotlight"
            d={roundedBox(hole)}
            fill="none"
            stroke={palette.barAccent}
            strokeWidth={3}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
