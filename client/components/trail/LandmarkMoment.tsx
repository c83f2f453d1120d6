import { LANDMARK_SIZE, type Course } from "@family-trail/core/trail";
import { Sparkles } from "./Sparkles";

interface LandmarkMomentProps {
  course: Course;
  scale: number;
}

/** The small moment when the walker comes to a landmark. */
export function LandmarkMoment({ course, scale }: LandmarkMomentProps) {
  const site = course.destination ?? course.landmark;
  if (!site) return null;
  const height = LANDMARK_SIZE.height * site.size * scale;
  const from = { x: site.x * scale, y: site.y * scale - height / 2 };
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
