import { STONES_PER_LANDMARK, treatAt, type Size } from "@family-trail/core/trail";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { AppText, Button, Card, useAnnouncement } from "@/components/ui";
import { shadows, spacing } from "@/constants/theme";
import { usePref } from "@/hooks/usePref";
import { haptic } from "@/src/services/haptics";
import { Sparkles } from "./Sparkles";
import type { Trail } from "./useTrail";
import { siteName } from "./words";

interface CelebrationProps extends Size {
  trail: Trail;
}

/** Lets the walker land first. */
const PAUSE_MS = 650;

function Party({ trail, width, height, onClose }: CelebrationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const context = trail.look;
  const title = t("trail.celebration.title", { name: trail.childName, context });
  const treat = treatAt(trail.treats, "end");
  useAnnouncement(title);
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withTiming(1, { duration: 400, reduceMotion: ReduceMotion.Never })),
    [opacity],
  );
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View testID="celebration" style={[styles.over, { height }]}>
      <Sparkles
        testID="confetti"
        from={{ x: width / 2, y: height * 0.3 }}
        reach={Math.min(width, height) * 0.6}
        count={36}
        duration={3200}
      />
      <Animated.View style={[styles.place, fading]}>
        <Card tinted style={styles.card}>
          <View role="status" style={styles.words}>
            <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
              {t("trail.celebration.message", {
                count: trail.destination,
                landmark: siteName(trail, "end"),
                context,
              })}
            </AppText>
            {treat && (
              <AppText variant="label" maxFontSizeMultiplier={1.3}>
                {treat.picture} {t("trail.treatReached", { treat: treat.title })}
              </AppText>
            )}
          </View>
          <Button compact label={t("trail.celebration.close", { context })} onPress={onClose} />
        </Card>
      </Animated.View>
    </View>
  );
}

/** Confetti and a few words over a finished trail, once on each phone for each finish. It blocks nothing. */
export function Celebration(props: CelebrationProps) {
  const { goalId, arrivedAt, arrivedBy, stones, destination } = props.trail;
  const focused = useIsFocused();
  const earned = arrivedAt !== null && arrivedBy !== "edit";
  const [celebrated, setCelebrated] = usePref("celebratedFinishes");
  const [open, setOpen] = useState(false);
  // A phone that first opens a trail far beyond its destination has nothing there to celebrate.
  const isNear = stones - destination < STONES_PER_LANDMARK;
  const due = focused && earned && isNear && celebrated[goalId] !== arrivedAt;

  useEffect(() => {
    if (!due) return;
    const pause = setTimeout(() => {
      setOpen(true);
      setCelebrated((before) => ({ ...before, [goalId]: arrivedAt }));
      if (arrivedBy === "weDidIt") haptic("celebrate");
    }, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [arrivedAt, arrivedBy, due, goalId, setCelebrated]);

  if (open && !earned) setOpen(false);
  return open && <Party {...props} onClose={() => setOpen(false)} />;
}

const styles = StyleSheet.create({
  over: {
    position: "absolute",
    top: 0,
    start: 0,
    end: 0,
    justifyContent: "flex-end",
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  place: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.xxl,
  },
  card: { ...shadows.floating, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  words: { flex: 1, minWidth: 130 },
});
