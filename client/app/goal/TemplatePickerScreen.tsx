import { CATEGORIES } from "@family-trail/core";
import { templatesIn } from "@family-trail/core/templates";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { templateSummary } from "@/components/templates/templateSummary";
import { Button, Card, Emoji, ListRow, Screen, Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { RouteProps } from "@/src/navigation/routes";

export function TemplatePickerScreen({ navigation, route }: RouteProps<"TemplatePicker">) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  return (
    <Screen title={t("templates.title")} subtitle={t("templates.subtitle")}>
      <Button
        variant="secondary"
        icon="edit-3"
        label={t("templates.fromScratch")}
        onPress={() => navigation.replace("GoalEditor", { childId })}
      />
      {CATEGORIES.map((category) => (
        <Section key={category} title={t(`templates.categories.${category}`)}>
          <Card style={styles.group}>
            {templatesIn(category).map((template) => (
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.sm, paddingEnd: spacing.sm, gap: 2 },
});
