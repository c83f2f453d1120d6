import { childrenOf, isEmpty } from "@family-trail/core";
import {
  chosenSteps,
  copyTemplate,
  outlineOfTemplate,
  type StepChoice,
  suggestedChild,
  suitsMember,
  type Template,
} from "@family-trail/core/templates";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { AppText, Button, Card, Notice, Screen, Section } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useToday } from "@/hooks/useToday";
import { newId } from "@/src/services/ids";
import { TemplateStepRow } from "./TemplateStepRow";
import { TemplateStepSheet } from "./TemplateStepSheet";
import { templateSummary } from "./templateSummary";
import { WeekLoad } from "./WeekLoad";

/** A ready-made goal that can be saved as it is, or first fitted to the family's week. */
export function TemplateForm({ template, childId }: { template: Template; childId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const adultId = useViewer().id;
  const children = useFamily(childrenOf);
  const suggested = useFamily((data) => suggestedChild(data, template));
  const [pickedChildId, setPickedChildId] = useState(childId);
  const [stepChoices, setStepChoices] = useState<Record<number, StepChoice>>({});
  const [openIndex, setOpenIndex] = useState(-1);
  const allowLeaving = useLeaveGuard(!isEmpty(stepChoices));
  const saved = useRef(false);

  const child = children.find(({ id }) => id === pickedChildId) ?? suggested;
  const choices = { childId: child?.id ?? "", adultId, steps: stepChoices };
  const steps = chosenSteps(template, choices, today);
  const openStep = steps[openIndex];
  const choose = (index: number, choice: StepChoice) =>
    setStepChoices({ ...stepChoices, [index]: { ...stepChoices[index], ...choice } });

  function save() {
    // A second tap can land while the screen slides away.
    if (saved.current) return;
    const { goalId, drafts } = copyTemplate(template, choices, today, newId);
    if (!commit(...drafts)) return;
    saved.current = true;
    allowLeaving();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate("GoalDetail", { goalId });
  }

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
        <>
          <OwnerPicker
            label={t("templates.child")}
            members={children}
            value={child.id}
            hint={
              suitsMember(template, child)
                ? undefined
                : t("templates.otherAge", { ...template.ages, name: child.displayName })
            }
            onChange={setPickedChildId}
          />
          <WeekLoad goal={outlineOfTemplate(template, choices, today)} name={child.displayName} />
        </>
      )}
      <Card tinted>
        <AppText>{template.advice}</AppText>
      </Card>
      <Section title={t("templates.stepsTitle")}>
        <AppText variant="caption" tone="secondary">
          {t("templates.stepsHint")}
        </AppText>
        {steps.map((step, index) => (
          <TemplateStepRow
            key={step.id}
            step={step}
            onOpen={() => setOpenIndex(index)}
            onLeaveOut={(leftOut) => choose(index, { leftOut })}
          />
        ))}
      </Section>
      {openStep && (
        <TemplateStepSheet
          step={openStep}
          childId={choices.childId}
          onChoose={(choice) => choose(openIndex, choice)}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Screen>
  );
}
