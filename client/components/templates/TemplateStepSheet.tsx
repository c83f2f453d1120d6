import { isOnce } from "@family-trail/core";
import { withEdit } from "@family-trail/core/planning";
import type { ChosenStep, StepChoice } from "@family-trail/core/templates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PlanFields } from "@/components/editor/PlanFields";
import { editFrom, planFrom, stepErrors } from "@/components/editor/readStepValues";
import { stepValuesOf } from "@/components/editor/stepValues";
import { useEditorForm } from "@/components/editor/useEditorForm";
import { useStepContext } from "@/components/editor/useStepContext";
import { Button, Sheet, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { askToLeave } from "@/hooks/useLeaveGuard";

interface TemplateStepSheetProps {
  step: ChosenStep;
  childId: string;
  onChoose: (choice: StepChoice) => void;
  onClose: () => void;
}

export function TemplateStepSheet({ step, childId, onChoose, onClose }: TemplateStepSheetProps) {
  const { t } = useTranslation();
  const context = useStepContext({ childId });
  const [done, setDone] = useState(!!step.done);
  const form = useEditorForm({
    initialValues: stepValuesOf(step, context.today),
    validate: (typed) => stepErrors(typed, context),
    onSave(typed, _allowLeaving, opened) {
      const edit = editFrom(opened, typed, context);
      onChoose({ edit: withEdit(step.edit ?? edit, edit), done, leftOut: false });
      onClose();
    },
  });

  async function dismiss() {
    const changed = form.dirty || done !== !!step.done;
    if (!changed || (await askToLeave())) onClose();
  }

  return (
    <Sheet
      visible
      title={step.fields.title}
      onClose={dismiss}
      footer={<Button label={t("editor.step.update")} onPress={form.save} />}
    >
      <View style={styles.form}>
        {isOnce(planFrom(form.values)) && (
          <SwitchRow
            label={t("templates.done")}
            detail={t("templates.doneDetail")}
            value={done}
            onChange={setDone}
          />
        )}
        {!done && <PlanFields form={form} context={context} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
