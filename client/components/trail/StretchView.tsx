import {
  hangBanners,
  landmarkBox,
  stretchTop,
  windingCourse,
  type Course,
  type TrailFrame,
} from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { paintBanners, paintPennant } from "./art/markers";
import { LayeredPainting, Painting } from "./art/Painting";
import { settingOf, type SceneryId } from "./art/sceneries";
import { paintSeams, paintStretch } from "./art/scenes";
import { FilledStone } from "./FilledStone";
import { LandmarkMoment } from "./LandmarkMoment";
import { FlagSigns, Sign } from "./Signs";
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
  const { t } = useTranslation();
  const { layers, landmark } = useMemo(() => {
    const setting = settingOf(scenery, frame.seed, course.stretch);
    return { layers: paintStretch(setting, frame.seed, course), landmark: setting.landmark };
  }, [course, frame.seed, scenery]);
  const label = t("trail.landmarkAt", {
    landmark: t(`trail.landmarks.${landmark}`),
    place: course.stretch.before + course.stretch.count,
  });
  return (
    <>
      <LayeredPainting layers={layers} night={night} {...frame} />
      {frame.total > 0 && <Sign label={label} box={landmarkBox(course)} scale={frame.scale} />}
    </>
  );
});

const Markers = memo(function Markers({ frame, course }: LayerProps) {
  const night = usePalette().isDark;
  const { markers, flags, done } = useMarkers(frame.seed, course);
  const seams = useMemo(() => paintSeams(frame.seed, course), [course, frame.seed]);
  const hung = useMemo(() => hangBanners(course, flags, done), [course, done, flags]);
  const drawing = useMemo(
    () => [
      ...markers,
      ...seams,
      ...hung.pennants.flatMap(({ stone, flag }) => paintPennant(stone, flag.planted)),
      ...paintBanners(hung.banners),
    ],
    [hung, markers, seams],
  );
  return (
    <>
      <Painting drawing={drawing} night={night} {...frame} />
      <FlagSigns {...hung} scale={frame.scale} />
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
});
