import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ReceivedCheers } from "@/components/today/ReceivedCheers";
import { rowNotes, timeWords } from "@/components/today/rowWords";
import { StepPicture } from "@/components/today/StepPicture";
import { type Row, useRow } from "@/components/today/useRow";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { dotted } from "@/src/i18n/lists";
import { ReadAloudButton } from "./ReadAloudButton";
import { StepCard } from "./StepCard";

interface StepTileProps {
  row: Row;
  width: number;
  /** For the one large picture of "One at a time". */
  pictureSize?: number;
}

/** A narrower tile has its picture below the corners' controls, not between them. */
const WIDE_FROM = 140;

/** An older Android may draw nothing for a very large emoji, so a smaller one is scaled up. */
const enlarged = (from: number, to: number) => ({
  margin: (to - from) * 0.65,
  transform: [{ scale: to / from }],
});

/** A step for someone who may not read: a large picture, and all of it one checkbox. */
export const StepTile = memo(function StepTile({ row, width, pictureSize }: StepTileProps) {
  const facts = useRow(row);
  if (!facts) return null;
  const isWide = width >= WIDE_FROM;
  const drawnSize = pictureSize ? 64 : isWide ? 52 : 44;
  const detail = dotted(timeWords(facts), rowNotes(facts));
  return (
    <View style={{ width }}>
      <StepCard
        row={row}
        facts={facts}
        when={timeWords(facts)}
        box={{ size: pictureSize ? 44 : 30, style: styles.tick }}
        style={[styles.tile, (!isWide || !!pictureSize) && styles.belowCorners]}
      >
        <View>
          <StepPicture
            step={facts.step}
            size={drawnSize}
            style={!!pictureSize && enlarged(drawnSize, pictureSize)}
          />
          <ReceivedCheers facts={facts} size={20} style={styles.cheers} />
        </View>
        <AppText
          center
          variant={pictureSize ? "title" : isWide ? "bodyStrong" : "label"}
          numberOfLines={pictureSize ? undefined : 4}
          style={styles.words}
        >
          {facts.step.title}
        </AppText>
        {!!detail && (
          <AppText center variant="caption" tone="secondary" numberOfLines={2} style={styles.words}>
            {detail}
          </AppText>
        )}
      </StepCard>
      <ReadAloudButton text={facts.step.title} style={styles.readAloud} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: 14,
    borderRadius: radii.lg,
  },
  belowCorners: { paddingTop: spacing.xxl },
  words: { alignSelf: "stretch" },
  cheers: { position: "absolute", start: "88%", bottom: 0 },
  tick: { position: "absolute", top: 7, end: 7 },
  readAloud: { position: "absolute", top: 2, start: 2 },
});
