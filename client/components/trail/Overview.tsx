import { clampTo, sceneAt, sceneCount, storyOf } from "@family-trail/core/trail";
import type { KeyboardEvent } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { INK } from "./art/colour";
import { useMeasuredSize } from "./useMeasuredSize";
import type { Trail } from "./useTrail";

interface OverviewProps {
  trail: Trail;
  /** The scene in view. */
  shown: number;
  onJump: (index: number) => void;
}

/** Beyond this many, the landmarks' notches would run together. */
const MOST_NOTCHES = 24;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};
/** iOS gives the "slider" role no trait, so VoiceOver could not move it. */
const SLIDER: ViewProps =
  Platform.OS === "web" ? { role: "slider" } : { accessibilityRole: "adjustable" };
const ADJUSTING = [{ name: "increment" }, { name: "decrement" }];

/** The whole way as one strip. A tap, a drag, arrow keys or a screen reader's swipe jumps along it. */
export function Overview({ trail, shown, onJump }: OverviewProps) {
  const { goalId, stones, length: total, look } = trail;
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, onLayout] = useMeasuredSize();
  const flags = useFamily((data) => storyOf(data, goalId).flags);
  const scenes = sceneCount(trail);
  const { before, count } = sceneAt(trail, shown);
  const share = (place: number) => `${(place / total) * 100}%` as const;
  const jump = (index: number) => onJump(clampTo(index, 0, scenes - 1));
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    size && jump(Math.floor((nativeEvent.locationX / size.width) * scenes));
  const keyboard = Platform.OS === "web" && {
    onKeyDown(event: KeyboardEvent) {
      const by = KEY_STEPS[event.key];
      if (by === undefined) return;
      event.preventDefault();
      jump(shown + by);
    },
  };
  const notches = scenes > MOST_NOTCHES ? 0 : scenes - 1;

  return (
    <View
      {...keyboard}
      accessible
      {...SLIDER}
      tabIndex={0}
      aria-label={t("trail.overview")}
      aria-valuemin={1}
      aria-valuemax={scenes}
      aria-valuenow={shown + 1}
      aria-valuetext={t("trail.overviewValue", {
        from: before + 1,
        to: before + count,
        total,
        context: look,
      })}
      accessibilityActions={ADJUSTING}
      onAccessibilityAction={({ nativeEvent }) =>
        jump(shown + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => void touch(event)}
      onResponderMove={touch}
      style={styles.strip}
    >
      <View style={[styles.track, { backgroundColor: palette.border }]}>
        <View style={[styles.fill, { width: share(stones), backgroundColor: palette.accent }]} />
        {Array.from({ length: notches }, (_, n) => (
          <View
            key={n}
            style={[
              styles.notch,
              { start: share(sceneAt(trail, n + 1).before), backgroundColor: palette.page },
            ]}
          />
        ))}
      </View>
      {flags.map(({ stepId, place, planted }) => (
        <View
          key={stepId}
          style={[
            styles.milestone,
            {
              start: share(place - 0.5),
              borderColor: palette.milestone,
              backgroundColor: planted ? INK.gold : palette.page,
            },
          ]}
        />
      ))}
      <View style={[styles.span, { start: share(before), width: share(count) }]}>
        <View style={[styles.lens, { borderColor: palette.text }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: sizes.touch,
    justifyContent: "center",
    width: "90%",
    maxWidth: sizes.column - 2 * spacing.gutter,
    alignSelf: "center",
    marginTop: -spacing.sm,
  },
  track: { height: 10, overflow: "hidden", borderRadius: radii.pill, pointerEvents: "none" },
  fill: { height: "100%" },
  notch: { position: "absolute", width: 3, height: "100%", marginStart: -1.5 },
  milestone: {
    position: "absolute",
    width: 10,
    height: 10,
    marginStart: -5,
    borderWidth: 1.5,
    borderRadius: 2,
    transform: [{ rotate: "45deg" }],
    pointerEvents: "none",
  },
  span: { position: "absolute", alignItems: "center", pointerEvents: "none" },
  lens: { width: "103%", minWidth: 22, height: 22, borderWidth: 1.5, borderRadius: radii.pill },
});
