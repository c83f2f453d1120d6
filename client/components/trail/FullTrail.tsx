import {
  frameTrail,
  stretchCount,
  stretchHolding,
  walkerOnTrail,
  type Size,
} from "@family-trail/core/trail";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, MemberAvatar } from "@/components/ui";
import { shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Overview } from "./Overview";
import { StretchView } from "./StretchView";
import { useCamera } from "./useCamera";
import type { Trail } from "./useTrail";
import { useWalk } from "./useWalk";
import { Walker } from "./Walker";
import { spokenProgress } from "./words";

interface FullTrailProps extends Size {
  trail: Trail;
  onStone: (place: number) => void;
}

const OVERVIEW_HEIGHT = sizes.touch - spacing.sm;

/** The whole trail under its overview strip. Only the stretches near the view exist. */
export function FullTrail({ trail, width, height, onStone }: FullTrailProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { goalId, done, total } = trail;
  const stretches = stretchCount(total);
  const viewHeight = height - (stretches > 1 ? OVERVIEW_HEIGHT : 0);
  const frame = useMemo(
    () => frameTrail(goalId, total, { width, height: viewHeight }),
    [goalId, total, viewHeight, width],
  );
  const walk = useWalk(trail);
  const { scrollRef, opening, sight, onScroll, showWalker, showStretch } = useCamera(
    frame,
    viewHeight,
    done,
  );
  // An edit can shorten the trail a frame before the camera follows.
  const near = Array.from({ length: sight.to - sight.from + 1 }, (_, n) => sight.from + n).filter(
    (index) => index < stretches,
  );
  const arrivedIn = walk.arrivedAt === null ? null : stretchHolding(total, walk.arrivedAt).index;

  return (
    <View style={{ height }}>
      {stretches > 1 && (
        <Overview
          trail={trail}
          shown={Math.min(sight.middle, stretches - 1)}
          onJump={showStretch}
        />
      )}
      <ScrollView
        ref={scrollRef}
        testID="trail"
        tabIndex={0}
        contentOffset={{ x: 0, y: opening }}
        onScroll={onScroll}
        scrollEventThrottle={48}
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={{ backgroundColor: palette.muted }}
      >
        <View style={[styles.world, { height: stretches * frame.height * frame.scale }]}>
          {near.map((index) => (
            <StretchView
              key={index}
              frame={frame}
              index={index}
              scenery={trail.scenery}
              arrived={index === arrivedIn}
              onStone={onStone}
            />
          ))}
          <Walker
            memberId={trail.childId}
            leg={walk.leg}
            locate={(place) => walkerOnTrail(frame, place)}
            scale={frame.scale}
            label={spokenProgress(trail)}
          />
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
  back: {
    ...shadows.floating,
    position: "absolute",
    bottom: spacing.xxl,
    alignSelf: "center",
    maxWidth: "80%",
    paddingStart: 10,
  },
});
