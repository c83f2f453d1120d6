import { Screen } from "@/components/ui";

export function TemplatePickerScreen() {
  return <Screen title="TemplatePicker">{null}</Screen>;
}
