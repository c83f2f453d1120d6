import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Postcard } from "@/components/trail/Postcard";
import { useTrail } from "@/components/trail/useTrail";
import { AppText, CardList, Icon, MemberAvatar, Section, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";

function FinishedTrail({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const width = 148 * Math.min(useTextScale(), 1.6);
  const trail = useTrail(goalId);
  if (!trail) return null;
  return (
    <Touchable
      role="button"
      aria-label={t("goals.finishedTrail", { title: trail.title, name: trail.childName })}
      onPress={() => navigation.navigate("GoalDetail", { goalId })}
      style={[
        styles.card,
        { width, backgroundColor: palette.tintSoft, borderColor: palette.tintBorder },
      ]}
    >
      <Postcard trail={trail} width={width} height={104} />
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={2}>
          {trail.title}
        </AppText>
        <View style={styles.owner}>
          <MemberAvatar memberId={trail.childId} size={20} />
          <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.name}>
            {trail.childName}
          </AppText>
          <Icon name="award" size={18} color={palette.milestone} />
        </View>
      </View>
    </Touchable>
  );
}

export function FinishedShelf({ goalIds }: { goalIds: string[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("goals.finished")}>
      <CardList
        horizontal
        data={goalIds}
        keyExtractor={(goalId) => goalId}
        renderItem={({ item }) => <FinishedTrail goalId={item} />}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.gutter },
  card: { flexGrow: 1, overflow: "hidden", borderWidth: 1, borderRadius: radii.md },
  words: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xs, padding: 10 },
  owner: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
});
