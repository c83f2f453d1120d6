import { childrenOf, membersOf } from "@family-trail/core";
import {
  castOwner,
  copyTemplate,
  suggestedChild,
  templateById,
} from "@family-trail/core/templates";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { TemplateStepRow } from "@/components/templates/TemplateStepRow";
import { templateSummary } from "@/components/templates/templateSummary";
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  Section,
  showToast,
} from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";
import { newId } from "@/src/services/ids";
import { currentDay } from "@/src/services/localDay";

export function TemplatePreviewScreen({ navigation, route }: RouteProps<"TemplatePreview">) {
  const { t } = useTranslation();
  const commit = useCommit();
  const adultId = useViewer().id;
  const template = templateById(route.params.templateId);
  const members = useFamily(membersOf);
  const children = useFamily(childrenOf);
  const suggested = useFamily((data) => template && suggestedChild(data, template));
  const [pickedChildId, setPickedChildId] = useState(route.params.childId);
  const [ownerIds, setOwnerIds] = useState<Record<number, string>>({});
  const saved = useRef(false);

  if (!template) {
    return (
      <Screen title={t("templates.title")}>
        <EmptyState icon="search" title={t("templates.missing")} />
      </Screen>
    );
  }

  const child = children.find(({ id }) => id === pickedChildId) ?? suggested;
  const casting = { childId: child?.id ?? "", adultId, ownerIds };

  const save = () => {
    // A second tap can land while the screen slides away.
    if (saved.current) return;
    const { goalId, drafts } = copyTemplate(template, casting, currentDay(), newId);
    if (!commit(...drafts)) return;
    saved.current = true;
    navigation.popToTop();
    navigation.navigate("GoalDetail", { goalId });
    showToast(t("templates.saved"));
  };

  const addChild = { label: t("templates.addChild"), onPress: () => navigation.navigate("Family") };
  return (
    <Screen
      title={template.title}
      subtitle={templateSummary(template)}
      footer={
        child ? (
          <Button label={t("templates.save", { name: child.displayName })} onPress={save} />
        ) : (
          <Notice text={t("templates.noChild")} action={addChild} />
        )
      }
    >
      {child && (
        <OwnerPicker
          label={t("templates.child")}
          members={children}
          value={child.id}
          onChange={setPickedChildId}
        />
      )}
      <Card tinted>
        <AppText>{template.advice}</AppText>
      </Card>
      <Section title={t("templates.stepsTitle")}>
        <AppText variant="caption" tone="secondary">
          {t("templates.stepsHint")}
        </AppText>
        {template.steps.map((step, index) => (
          <TemplateStepRow
            key={step.title}
            step={step}
            members={members}
            ownerId={castOwner(casting, step, index)}
            onOwnerChange={(ownerId) => setOwnerIds({ ...ownerIds, [index]: ownerId })}
          />
        ))}
      </Section>
    </Screen>
  );
}
