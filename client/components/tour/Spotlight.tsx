import { useEffect, useRef, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { type TourTargetId, tourTargets } from "./TourTarget";

interface SpotlightProps {
  targetId: TourTargetId;
}

const MEASURE_EVERY_MS = 150;
const MARGIN = 4;
/** The shade is one very thick border around the hole. */
const SHADE = 1600;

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
        // Measured positions are physical, whatever the writing direction.
        <View
          testID="tour-spotlight"
          style={[
            styles.ring,
            { left: hole.x, top: hole.y, width: hole.width, height: hole.height },
            { borderColor: palette.barAccent },
          ]}
        >
          <View style={[styles.shade, { borderColor: palette.scrim }]} />
        </View>
      )}
    </View>
  );
}

const RING = 3;

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  ring: { position: "absolute", borderWidth: RING, borderRadius: radii.lg },
  shade: {
    position: "absolute",
    inset: -SHADE - RING,
    borderWidth: SHADE,
    borderRadius: SHADE + radii.lg,
  },
});
