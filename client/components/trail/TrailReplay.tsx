import { endOf, replayScenes, siteEnding } from "@family-trail/core/trail";
import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Touchable, useAnnouncement } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/src/i18n/lists";
import { standingAt } from "./leg";
import { StripScene } from "./StripScene";
import { StripWords } from "./StripWords";
import { useTrail, type Trail } from "./useTrail";
import { siteName } from "./words";

const HEIGHT = 112;
const WALK_MS = 2400;
const HALT_MS = 900;

/** Each scene has two beats: the walk through it, then the halt at its landmark. */
function Replay({ trail }: { trail: Trail }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const calm = useReducedMotion();
  const scenes = replayScenes(trail);
  const lastBeat = scenes.length * 2 - 1;
  const [played, setPlayed] = useState<number | null>(null);
  const beat = Math.min(played ?? lastBeat, lastBeat);
  const isWalking = beat % 2 === 0;

  useEffect(() => {
    if (beat === lastBeat) return;
    const next = setTimeout(() => setPlayed(beat + 1), isWalking ? WALK_MS : HALT_MS);
    return () => clearTimeout(next);
  }, [beat, isWalking, lastBeat]);

  const scene = scenes[Math.floor(beat / 2)] ?? scenes[0];
  const place = endOf(scene);
  const walk = calm
    ? { from: place, duration: HALT_MS, fades: true }
    : { from: scene.before, duration: WALK_MS };
  const landmark = siteName(trail, siteEnding(scene));
  const again = t("trail.replay.again", { context: trail.look });
  const told = t("trail.replay.told", { landmark, count: place, context: trail.look });
  useAnnouncement(played !== null && !isWalking ? told : "");

  return (
    <Touchable
      role="button"
      testID="trail-replay"
      aria-label={spoken(trail.title, told, beat === lastBeat ? again : t("trail.replay.skip"))}
      onPress={() => setPlayed(beat === lastBeat || beat === 0 ? 0 : lastBeat)}
      style={[styles.card, { backgroundColor: palette.muted }]}
    >
      <StripScene
        trail={{ ...trail, resting: false }}
        place={place}
        walk={{
          leg: isWalking ? { ...walk, to: place } : standingAt(place),
          arrived: played === lastBeat,
        }}
        height={HEIGHT}
      >
        <StripWords
          headline={trail.title}
          detail={beat === lastBeat ? `${again} ›` : t("trail.replay.onTo", { landmark })}
        />
      </StripScene>
    </Touchable>
  );
}

/** A finished trail. A tap walks it again in a few scenes, and another skips to its end. */
export const TrailReplay = memo(function TrailReplay({ goalId }: { goalId: string }) {
  const trail = useTrail(goalId);
  return trail && <Replay key={trail.goalId} trail={trail} />;
});

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.md },
});
