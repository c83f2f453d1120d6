import type { Day } from "@family-trail/core";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { CheerButton } from "@/components/cheers/CheerButton";
import { isRowDone, listedRows, rowKey } from "@/components/today/agenda";
import { GroupHeading } from "@/components/today/GroupHeading";
import { useRowFacts } from "@/components/today/useRowFacts";
import type { Row } from "@/components/today/useTick";
import { Button, Card, Emoji, MemberAvatar, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";

interface CheerOthersProps {
  childId: string;
  today: Day;
}

const AT_A_TIME = 6;

/** What the rest of the family has finished today, each with a Cheer button. */
export function CheerOthers({ childId, today }: CheerOthersProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  const finished = useFamily(
    (data) =>
      [
        // Undated steps, such as milestones, wait under Later even on the day that they are ticked.
        ...listedRows(data, "later", today).filter((row) => row.date === null),
        ...listedRows(data, "day", today),
        ...listedRows(data, "stillOpen", today),
      ].filter((row) => row.ownerId !== childId && isRowDone(data, row)),
    shallowEqual,
  );
  if (finished.length === 0) return null;
  return (
    <View style={styles.section}>
      <GroupHeading picture="👏" title={t("child.cheerOthers")} />
      {finished.slice(0, shown).map((row) => (
        <FinishedStep key={rowKey(row)} {...row} />
      ))}
      {finished.length > shown && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t("child.more")}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </View>
  );
}

const FinishedStep = memo(function FinishedStep(row: Row) {
  const textScale = useTextScale();
  const facts = useRowFacts(row);
  const name = useFamily((data) => data.members[row.ownerId]?.displayName ?? "");
  if (!facts?.doneOn) return null;
  return (
    <Card style={styles.card}>
      <View style={[styles.who, { flexBasis: 165 * textScale }]}>
        <View style={styles.pictures}>
          <MemberAvatar memberId={row.ownerId} size={46} />
          <View style={styles.picture}>
            <Emoji size={26}>{facts.step.picture}</Emoji>
          </View>
        </View>
        <RowText title={name} detail={facts.step.title} />
      </View>
      <CheerButton large stepId={row.stepId} memberId={facts.doneForId} date={facts.doneOn} />
    </Card>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    padding: spacing.md,
  },
  who: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  pictures: { width: 60 },
  picture: { position: "absolute", end: 0, bottom: -8 },
});
