import { Screen } from "@/components/ui";

export function MemberEditorScreen() {
  return <Screen title="MemberEditor">{null}</Screen>;
}
