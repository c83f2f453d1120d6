import { templateById } from "@family-trail/core/templates";
import { useTranslation } from "react-i18next";
import { TemplateForm } from "@/components/templates/TemplateForm";
import { EmptyState, Screen } from "@/components/ui";
import type { RouteProps } from "@/src/navigation/routes";

export function TemplatePreviewScreen({ route: { params } }: RouteProps<"TemplatePreview">) {
  const { t } = useTranslation();
  const template = templateById(params.templateId);
  if (template) return <TemplateForm template={template} childId={params.childId} />;
  return (
    <Screen title={t("templates.title")}>
      <EmptyState icon="search" title={t("templates.missing")} />
    </Screen>
  );
}
