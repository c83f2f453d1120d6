import { reviewsByWeek } from "@family-trail/core";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, MemberAvatar, Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatWeek } from "@/src/i18n/dates";

const WEEKS_PER_PAGE = 8;

export function SavedEntries() {
  const { t } = useTranslation();
  const today = useToday();
  const members = useFamily((data) => data.members);
  const reviews = useFamily((data) => data.reviews);
  const weeks = useMemo(() => reviewsByWeek(reviews), [reviews]);
  const [shown, setShown] = useState(WEEKS_PER_PAGE);
  return (
    <Section title={t("review.entries")}>
      {weeks.length === 0 && <AppText tone="secondary">{t("review.noEntries")}</AppText>}
      {weeks.slice(0, shown).map(({ weekStart, entries }) => (
        <Card key={weekStart} testID={`entries-${weekStart}`}>
          <AppText variant="label" tone="accent" role="heading" aria-level={3}>
            {formatWeek(weekStart, today)}
          </AppText>
          {entries.map(({ id, authorId, text }) => (
            <View key={id} style={styles.entry}>
              <MemberAvatar memberId={authorId} size={28} />
              <View style={styles.words}>
                <AppText variant="label">
                  {members[authorId]?.displayName ?? t("review.someone")}
                </AppText>
                <AppText selectable>{text}</AppText>
              </View>
            </View>
          ))}
        </Card>
      ))}
      {weeks.length > shown && (
        <Button
          variant="quiet"
          label={t("review.older")}
          onPress={() => setShown(shown + WEEKS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1 },
});
