import { memoByKey } from "@family-trail/core";
import {
  frameTrail,
  heightBelow,
  sceneCount,
  sceneHolding,
  standOnTrail,
  WALKER_SIZE,
  windingCourse,
  type Size,
  type TrailFrame,
} from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, MemberAvatar } from "@/components/ui";
import { shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { scenePicture } from "./art/looks";
import { CLOUD_COLOUR } from "./art/sky";
import { Overview } from "./Overview";
import { SceneView } from "./SceneView";
import type { OnOpen } from "./TrailSheet";
import { useCamera } from "./useCamera";
import type { Trail } from "./useTrail";
import { useWalk } from "./useWalk";
import { Walker } from "./Walker";
import { spokenProgress } from "./words";

interface FullTrailProps extends Size {
  trail: Trail;
  onOpen: OnOpen;
}

const OVERVIEW_HEIGHT = sizes.touch - spacing.sm;

interface ScenesProps {
  trail: Trail;
  frame: TrailFrame;
  /** The first and last to draw. */
  from: number;
  to: number;
  onOpen: OnOpen;
}

/** The scenes near the view, and the walker on them. */
const Scenes = memo(function Scenes({ trail, frame, from, to, onOpen }: ScenesProps) {
  const { leg, arrived } = useWalk(trail);
  const laidOut = useMemo(
    () =>
      memoByKey((index: number) => ({
        course: windingCourse(frame, index),
        above: heightBelow(frame, index),
      })),
    [frame],
  );
  const walkerIn = sceneHolding(trail, trail.stones).index;
  const walker = useMemo(
    () => (
      <View style={styles.foot}>
        <Walker
          trail={trail}
          leg={leg}
          locate={(place) => standOnTrail(frame, place)}
          size={WALKER_SIZE}
          scale={frame.scale}
          label={spokenProgress(trail)}
        />
      </View>
    ),
    [frame, leg, trail],
  );
  return (
    <>
      {Array.from({ length: to - from + 1 }, (_, n) => from + n).map((index) => (
        <SceneView
          key={index}
          picture={scenePicture(trail, laidOut(index).course)}
          above={laidOut(index).above}
          scale={frame.scale}
          treats={trail.treats}
          walkerAt={index === walkerIn ? trail.stones : null}
          arrived={arrived && index === walkerIn}
          onOpen={onOpen}
        />
      ))}
      {walker}
    </>
  );
});

/** The whole trail under its overview strip. Only the scenes near the view exist. */
export function FullTrail({ trail, width, height, onOpen }: FullTrailProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { seed, stones, destination, length } = trail;
  const scenes = sceneCount(trail);
  const viewHeight = height - (scenes > 1 ? OVERVIEW_HEIGHT : 0);
  const frame = useMemo(
    () => frameTrail(seed, { destination, length }, { width, height: viewHeight }),
    [destination, length, seed, viewHeight, width],
  );
  const { scrollRef, contentOffset, whole, sight, onScroll, showWalker, showScene } = useCamera(
    frame,
    stones,
  );
  // An edit can shorten the trail a frame before the camera follows.
  const to = Math.min(sight.to, scenes - 1);
  const cloud = CLOUD_COLOUR[palette.isDark ? "night" : "day"];

  return (
    <View style={{ height }}>
      {scenes > 1 && (
        <Overview trail={trail} shown={Math.min(sight.middle, scenes - 1)} onJump={showScene} />
      )}
      <ScrollView
        ref={scrollRef}
        testID="trail"
        tabIndex={0}
        contentOffset={contentOffset}
        onScroll={onScroll}
        scrollEventThrottle={48}
        bounces={false}
        showsVerticalScrollIndicator={false}
        // A scene that is not drawn yet passes for more cloud.
        style={{ backgroundColor: trail.look === "map" ? palette.muted : cloud }}
      >
        <View style={[styles.world, { height: whole * frame.scale }]}>
          <Scenes {...{ trail, frame, to, onOpen }} from={sight.from} />
        </View>
      </ScrollView>
      {!sight.walkerInView && (
        <Chip
          label={t("trail.backToWalker", { name: trail.childName })}
          start={<MemberAvatar memberId={trail.childId} size={24} />}
          onPress={showWalker}
          style={[styles.back, { backgroundColor: palette.raised }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  world: { overflow: "hidden" },
  foot: { position: "absolute", start: 0, bottom: 0 },
  back: {
    ...shadows.floating,
    position: "absolute",
    bottom: spacing.xxl,
    alignSelf: "center",
    maxWidth: "80%",
    paddingStart: 10,
  },
});
