import {
  hangBanners,
  stretchTop,
  windingCourse,
  type Course,
  type TrailFrame,
} from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { FLAG_INK, paintBanners } from "./art/markers";
import { Painting } from "./art/Painting";
import { settingOf, type SceneryId } from "./art/sceneries";
import { paintSeams, paintStretch } from "./art/scenes";
import { FilledStone } from "./FilledStone";
import { LandmarkMoment } from "./LandmarkMoment";
import { useMarkers } from "./useMarkers";

interface LayerProps {
  frame: TrailFrame;
  course: Course;
}

/** Nothing here depends on progress, so no tick draws it again. */
const Landscape = memo(function Landscape({
  frame,
  course,
  scenery,
}: LayerProps & { scenery: SceneryId }) {
  const night = usePalette().isDark;
  const drawing = useMemo(
    () => paintStretch(settingOf(scenery, frame.seed, course.stretch), frame.seed, course),
    [course, frame.seed, scenery],
  );
  return <Painting drawing={drawing} night={night} {...frame} />;
});

const Markers = memo(function Markers({ frame, course }: LayerProps) {
  const { t } = useTranslation();
  const night = usePalette().isDark;
  const { markers, flags, done } = useMarkers(frame.seed, course);
  const seams = useMemo(() => paintSeams(frame.seed, course), [course, frame.seed]);
  const banners = useMemo(() => hangBanners(course, flags, done), [course, done, flags]);
  const drawing = useMemo(
    () => [...markers, ...seams, ...paintBanners(banners)],
    [banners, markers, seams],
  );
  const { scale } = frame;
  const waitingInk = night ? FLAG_INK.waitingAtNight : FLAG_INK.waiting;
  return (
    <>
      <Painting drawing={drawing} night={night} {...frame} />
      {banners.map(({ flag, pole, x, y, width, height }) => (
        <View
          key={flag.stepId}
          accessible
          role="img"
          aria-label={t(flag.planted ? "trail.flagPlanted" : "trail.flagWaiting", {
            title: flag.title,
          })}
          style={[
            styles.flag,
            {
              start: (x + (pole.x === x ? 4 : 9)) * scale,
              top: y * scale,
              width: (width - 13) * scale,
              height: height * scale,
            },
          ]}
        >
          <AppText
            variant="label"
            center
            numberOfLines={2}
            allowFontScaling={false}
            style={{
              fontSize: 11.5 * scale,
              lineHeight: 13 * scale,
              color: flag.planted ? FLAG_INK.planted : waitingInk,
            }}
          >
            {flag.title}
          </AppText>
        </View>
      ))}
    </>
  );
});

interface StretchViewProps {
  frame: TrailFrame;
  index: number;
  scenery: SceneryId;
  /** Whether the walker has just come to this stretch's landmark. */
  arrived: boolean;
  onStone: (place: number) => void;
}

export const StretchView = memo(function StretchView({
  frame,
  index,
  scenery,
  arrived,
  onStone,
}: StretchViewProps) {
  const course = useMemo(() => windingCourse(frame, index), [frame, index]);
  const { scale } = frame;
  return (
    <View
      testID="stretch"
      style={[
        styles.stretch,
        { top: stretchTop(frame, index) * scale, height: frame.height * scale },
      ]}
    >
      <Landscape frame={frame} course={course} scenery={scenery} />
      <Markers frame={frame} course={course} />
      {course.stones.map((stone) => (
        <FilledStone
          key={stone.place}
          goalId={frame.seed}
          stone={stone}
          scale={scale}
          onPress={onStone}
        />
      ))}
      {arrived && <LandmarkMoment landmark={course.landmark} scale={scale} />}
    </View>
  );
});

const styles = StyleSheet.create({
  stretch: { position: "absolute", start: 0, end: 0 },
  flag: { position: "absolute", justifyContent: "center", pointerEvents: "none" },
});
