import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ReceivedCheers } from "@/components/today/ReceivedCheers";
import { rowNotes, timeWords } from "@/components/today/rowWords";
import { StepPicture } from "@/components/today/StepPicture";
import { type Row, useRow } from "@/components/today/useRow";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useLargeText } from "@/hooks/useTextScale";
import { dotted } from "@/src/i18n/lists";
import { StepCard } from "./StepCard";

interface StepLineProps {
  row: Row;
  /** Words before the time, such as the row's day. */
  lead?: string;
}

/** A step as a plain row: for the older look, and for days ahead. */
export const StepLine = memo(function StepLine({ row, lead }: StepLineProps) {
  const largeText = useLargeText();
  const facts = useRow(row);
  if (!facts) return null;
  const when = dotted(lead, timeWords(facts));
  const detail = dotted(when, rowNotes(facts));
  return (
    <StepCard
      {...{ row, facts, when }}
      box={facts.mayTick || facts.isDone ? {} : null}
      style={styles.line}
    >
      {!largeText && <StepPicture step={facts.step} size={26} />}
      <View style={styles.words}>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {facts.step.title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <ReceivedCheers facts={facts} size={15} style={styles.cheers} />
    </StepCard>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1, minWidth: 0 },
  cheers: { position: "absolute", top: 0, end: 2, zIndex: 1 },
});
