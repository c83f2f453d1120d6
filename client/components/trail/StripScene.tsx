import {
  frameStrip,
  pennantsOn,
  sceneHolding,
  standAt,
  stripCourse,
  wordsBox,
  type Size,
  type StripCourse,
} from "@family-trail/core/trail";
import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { stripPicture, type Picture } from "./art/looks";
import { paintPennants } from "./art/markers";
import { LayeredPainting, Painting } from "./art/Painting";
import { LandmarkMoment } from "./LandmarkMoment";
import { Sites } from "./Sites";
import { StonePictures } from "./StonePictures";
import { useMarks } from "./useMarks";
import { useMeasuredSize } from "./useMeasuredSize";
import type { Trail } from "./useTrail";
import type { Walk } from "./useWalk";
import { Walker } from "./Walker";

interface StripSceneProps extends Walk {
  trail: Trail;
  /** The stone whose scene is shown. */
  place: number;
  height: number;
  /** Words for the sky, which are kept clear of the walker. */
  children?: ReactNode;
}

const Progress = memo(function Progress({
  picture,
  scale,
}: {
  picture: Picture<StripCourse>;
  scale: number;
}) {
  const night = usePalette().isDark;
  const { subject, course } = picture;
  const marks = useMarks(subject.goalId, course.scene);
  const drawing = useMemo(
    () => [...picture.progress(marks), ...paintPennants(pennantsOn(course, marks.flags))],
    [course, marks, picture],
  );
  return (
    <>
      <Painting {...{ drawing, night, scale }} width={course.width} height={course.height} />
      <StonePictures {...{ subject, marks, scale }} stones={course.stones} />
    </>
  );
});

export function Strip({ trail, place, leg, arrived, children, ...view }: StripSceneProps & Size) {
  const night = usePalette().isDark;
  const { scale, ...size } = frameStrip(view);
  const picture = stripPicture(trail, stripCourse(sceneHolding(trail, place), size, trail.look));
  const { subject, course } = picture;
  const words = wordsBox(course, place);
  return (
    <>
      <LayeredPainting layers={picture.landscape} night={night} scale={scale} {...size} />
      <Progress key={course.scene.before} picture={picture} scale={scale} />
      <Sites {...{ subject, course, scale }} treats={trail.treats} />
      {children && (
        <View style={[styles.words, { start: words.x * scale, width: words.width * scale }]}>
          {children}
        </View>
      )}
      <Walker
        {...{ trail, leg, scale }}
        locate={(at) => standAt(course, at)}
        size={course.walkerSize}
      />
      {arrived && <LandmarkMoment course={course} scale={scale} />}
    </>
  );
}

interface StripFrameProps {
  height: number;
  children: (size: Size) => ReactNode;
}

/** Measures the room for a strip. Whatever holds it speaks for it. */
export function StripFrame({ height, children }: StripFrameProps) {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View aria-hidden testID="strip" onLayout={onLayout} style={[styles.scene, { height }]}>
      {size && children({ width: size.width, height })}
    </View>
  );
}

/** The stones that lead to a landmark, seen from the side. */
export const StripScene = (props: StripSceneProps) => (
  <StripFrame height={props.height}>{(size) => <Strip {...props} {...size} />}</StripFrame>
);

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
  words: { position: "absolute", top: 4, alignItems: "flex-start" },
});
