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
import { useWalk, type Walk } from "./useWalk";
import { Walker } from "./Walker";

interface StripProps extends Size {
  trail: Trail;
  /** The stone whose scene is shown. */
  place: number;
  /** Without it, the walker follows the trail's ticks. */
  walk?: Walk;
  /** Words for the sky, which are kept clear of the walker. */
  children?: ReactNode;
}

interface FigureProps {
  trail: Trail;
  course: StripCourse;
  scale: number;
}

function Figure({ trail, course, scale, leg, arrived }: FigureProps & Walk) {
  return (
    <>
      <Walker
        {...{ trail, leg, scale }}
        locate={(at) => standAt(course, at)}
        size={course.walkerSize}
      />
      {arrived && <LandmarkMoment course={course} scale={scale} />}
    </>
  );
}

const FollowingFigure = (props: FigureProps) => <Figure {...props} {...useWalk(props.trail)} />;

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
      <StonePictures
        key={`${subject.goalId}/${course.scene.before}`}
        {...{ subject, marks, scale }}
        stones={course.stones}
      />
    </>
  );
});

function Strip({ trail, place, walk, children, ...view }: StripProps) {
  const night = usePalette().isDark;
  const { scale, ...size } = frameStrip(view);
  const picture = stripPicture(trail, stripCourse(sceneHolding(trail, place), size, trail.look));
  const { subject, course } = picture;
  const words = wordsBox(course, place);
  return (
    <>
      <LayeredPainting layers={picture.landscape} night={night} scale={scale} {...size} />
      <Progress picture={picture} scale={scale} />
      <Sites {...{ subject, course, scale }} treats={trail.treats} />
      {children && (
        <View style={[styles.words, { start: words.x * scale, width: words.width * scale }]}>
          {children}
        </View>
      )}
      {walk ? (
        <Figure {...{ trail, course, scale }} {...walk} />
      ) : (
        <FollowingFigure key={trail.goalId} {...{ trail, course, scale }} />
      )}
    </>
  );
}

/** The stones that lead to a landmark, seen from the side. Whatever holds it speaks for it. */
export function StripScene(props: Omit<StripProps, "width">) {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View
      aria-hidden
      testID="strip"
      onLayout={onLayout}
      style={[styles.scene, { height: props.height }]}
    >
      {size && <Strip {...props} width={size.width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
  words: { position: "absolute", top: 4, alignItems: "flex-start" },
});
