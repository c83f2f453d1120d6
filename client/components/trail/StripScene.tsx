import {
  stretchHolding,
  stripCourse,
  stripPan,
  walkerAt,
  type Course,
  type Size,
} from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { usePalette } from "@/hooks/usePalette";
import { paintEmptyStones, paintPennant } from "./art/markers";
import { Painting } from "./art/Painting";
import { paintPath } from "./art/path";
import { settingOf } from "./art/sceneries";
import { paintVista } from "./art/scenes";
import { FilledStone } from "./FilledStone";
import { LandmarkMoment } from "./LandmarkMoment";
import { alongLeg } from "./leg";
import { useMarkers } from "./useMarkers";
import type { Trail } from "./useTrail";
import { useWalk } from "./useWalk";
import { Walker } from "./Walker";

interface StripSceneProps extends Size {
  trail: Trail;
  scale: number;
}

interface LaneProps {
  goalId: string;
  course: Course;
  ground: string;
  scale: number;
}

const Lane = memo(function Lane({ goalId, course, ground, scale }: LaneProps) {
  const night = usePalette().isDark;
  const { markers, flags } = useMarkers(goalId, course);
  const path = useMemo(
    () => [...paintPath(course.route, ground), ...paintEmptyStones(course.stones)],
    [course, ground],
  );
  const progress = useMemo(() => {
    const pennants = flags.flatMap(({ place, planted }) =>
      course.stones.flatMap((stone) => (stone.place === place ? paintPennant(stone, planted) : [])),
    );
    return [...markers, ...pennants];
  }, [course, flags, markers]);
  const sheet = { night, scale, width: course.width, height: course.height };
  return (
    <>
      <Painting drawing={path} {...sheet} />
      <Painting drawing={progress} {...sheet} />
      {course.stones.map((stone) => (
        <FilledStone key={stone.place} goalId={goalId} stone={stone} scale={scale} />
      ))}
    </>
  );
});

/** The walker's stretch from the side. The landmark stays in view while the path slides past. */
export const StripScene = memo(function StripScene({ trail, scale, ...points }: StripSceneProps) {
  const { goalId, scenery, done, total } = trail;
  const night = usePalette().isDark;
  const walk = useWalk(trail);
  const [width, height] = [points.width / scale, points.height / scale];
  const { index } = stretchHolding(total, done);

  const { course, landmark, vista, ground } = useMemo(() => {
    const course = stripCourse(goalId, total, index, { width, height });
    const setting = settingOf(scenery, goalId, course.stretch);
    const landmark = { ...course.landmark, x: course.landmark.x - (course.width - width) };
    const vista = paintVista(setting, `${goalId}/${index}`, { ...course, width, landmark });
    return { course, landmark, vista, ground: setting.land.ground[1] };
  }, [goalId, height, index, scenery, total, width]);

  const panning = alongLeg(walk.leg, (place) => ({
    transform: [{ translateX: -stripPan(course, width, place) * scale }],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      <Painting drawing={vista} night={night} width={width} height={height} scale={scale} />
      <Animated.View style={[{ width: course.width * scale, height: points.height }, panning]}>
        <Lane goalId={goalId} course={course} ground={ground} scale={scale} />
        <Walker
          memberId={trail.childId}
          leg={walk.leg}
          locate={(at) => walkerAt(course, at)}
          scale={scale}
        />
      </Animated.View>
      {walk.arrivedAt !== null && <LandmarkMoment landmark={landmark} scale={scale} />}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: "hidden", pointerEvents: "none" },
});
