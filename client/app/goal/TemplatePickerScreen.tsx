import { type Category, groupBy } from "@family-trail/core";
import { AGE_GROUPS, type Ages, searchTemplates } from "@family-trail/core/templates";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { templateSummary } from "@/components/templates/templateSummary";
import {
  Button,
  Card,
  Chip,
  Emoji,
  EmptyState,
  ListRow,
  Screen,
  Section,
  TextField,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { RouteProps } from "@/src/navigation/routes";

/** No more than this fit on a screen, so the rest can follow the first frame. */
const FIRST_SHOWN = 8;

export function TemplatePickerScreen({ navigation, route }: RouteProps<"TemplatePicker">) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const [text, setText] = useState("");
  const [ages, setAges] = useState<Ages | null>(null);
  const groupName = (category: Category) => t(`templates.categories.${category}`);
  const found = searchTemplates({ text, ages, groupName });
  const shown = found.slice(0, useDeferredValue(Infinity, FIRST_SHOWN));

  return (
    <Screen title={t("templates.title")} subtitle={t("templates.subtitle")}>
      <Button
        variant="secondary"
        icon="edit-3"
        label={t("templates.fromScratch")}
        onPress={() => navigation.replace("GoalEditor", { childId })}
      />
      <View style={styles.search}>
        <TextField
          label={t("templates.search")}
          placeholder={t("templates.searchPlaceholder")}
          value={text}
          onChangeText={setText}
          inputMode="search"
          returnKeyType="search"
          autoCapitalize="none"
          clearButtonMode="while-editing"
        />
        <View role="radiogroup" aria-label={t("templates.age")} style={styles.ages}>
          {[null, ...AGE_GROUPS].map((group) => (
            <Chip
              key={group?.from ?? "any"}
              label={group ? t("templates.ageRange", group) : t("templates.anyAge")}
              aria-label={group ? t("templates.ageRangeSpoken", group) : undefined}
              selected={group === ages}
              onPress={() => setAges(group)}
              style={styles.age}
            />
          ))}
        </View>
      </View>
      {[...groupBy(shown, (template) => template.category)].map(([category, templates]) => (
        <Section key={category} title={groupName(category)}>
          <Card style={styles.group}>
            {templates.map((template) => (
              <ListRow
                key={template.id}
                start={<Emoji size={30}>{template.picture}</Emoji>}
                title={template.title}
                detail={templateSummary(template)}
                onPress={() =>
                  navigation.navigate("TemplatePreview", { templateId: template.id, childId })
                }
              />
            ))}
          </Card>
        </Section>
      ))}
      <View aria-live="polite">
        {found.length === 0 && (
          <EmptyState
            icon="search"
            title={t("templates.noneFound")}
            message={t("templates.noneFoundMessage")}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  ages: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  age: { flexGrow: 1, paddingHorizontal: 6 },
  group: { paddingVertical: spacing.sm, paddingEnd: spacing.sm, gap: 2 },
});
