import { LANDMARK_SIZE, type Course } from "@family-trail/core/trail";
import { Sparkles } from "./Sparkles";

interface LandmarkMomentProps {
  landmark: Course["landmark"];
  scale: number;
}

/** The small moment when the walker comes to a landmark. */
export function LandmarkMoment({ landmark: { x, y, size }, scale }: LandmarkMomentProps) {
  const height = LANDMARK_SIZE.height * size * scale;
  const from = { x: x * scale, y: y * scale - height / 2 };
  return (
    <Sparkles
      testID="landmark-moment"
      from={from}
      reach={Math.max(70, height * 0.7)}
      count={16}
      duration={1800}
    />
  );
}
