import type { Goal } from "@family-trail/core";
import { hangBanners, type WindingCourse } from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import type { Picture } from "./art/looks";
import { paintBanners, paintPennants } from "./art/markers";
import { LayeredPainting, Painting } from "./art/Painting";
import { Flags } from "./Flags";
import { LandmarkMoment } from "./LandmarkMoment";
import { Sites } from "./Sites";
import { StonePictures } from "./StonePictures";
import type { OnOpen } from "./TrailSheet";
import { useMarks } from "./useMarks";

interface ProgressProps {
  picture: Picture<WindingCourse>;
  scale: number;
  /** The walker's stone, while that is in this scene. */
  walkerAt: number | null;
  onOpen: OnOpen;
}

const Progress = memo(function Progress({ picture, scale, walkerAt, onOpen }: ProgressProps) {
  const night = usePalette().isDark;
  const { subject, course } = picture;
  const marks = useMarks(subject.goalId, course.scene);
  const hung = useMemo(() => hangBanners(course, marks.flags, walkerAt), [course, marks, walkerAt]);
  const drawing = useMemo(
    () => [
      ...picture.progress(marks),
      ...paintPennants(hung.pennants),
      ...paintBanners(hung.banners),
    ],
    [hung, marks, picture],
  );
  return (
    <>
      <Painting {...{ drawing, night, scale }} width={course.width} height={course.height} />
      <Flags {...hung} scale={scale} onOpen={onOpen} />
      <StonePictures {...{ subject, marks, scale, onOpen }} stones={course.stones} />
    </>
  );
});

interface SceneViewProps extends ProgressProps {
  /** How far its foot is above the trail's, in drawing units. */
  above: number;
  treats: Goal["treats"];
  /** Whether the walker has just come to the scene's end. */
  arrived: boolean;
}

/** The landscape depends on no progress, so no tick draws it again. */
export const SceneView = memo(function SceneView({
  above,
  treats,
  arrived,
  ...progress
}: SceneViewProps) {
  const night = usePalette().isDark;
  const { picture, scale, onOpen } = progress;
  const { subject, course, landscape } = picture;
  const { width, height } = course;
  return (
    <View testID="scene" style={[styles.scene, { bottom: above * scale, height: height * scale }]}>
      <LayeredPainting layers={landscape} {...{ night, width, height, scale }} />
      <Progress key={course.scene.before} {...progress} />
      <Sites {...{ subject, course, treats, scale, onOpen }} />
      {arrived && <LandmarkMoment course={course} scale={scale} />}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: "absolute", start: 0, end: 0 },
});
