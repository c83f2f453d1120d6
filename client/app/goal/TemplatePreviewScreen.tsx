import { Screen } from "@/components/ui";

export function TemplatePreviewScreen() {
  return <Screen title="TemplatePreview">{null}</Screen>;
}
