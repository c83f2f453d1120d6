import { useTranslation } from "react-i18next";
import { ConsentForm } from "@/components/auth/ConsentForm";
import { MemberForm } from "@/components/family/MemberForm";
import { EmptyState, Screen } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

export function MemberEditorScreen({ navigation, route }: RouteProps<"MemberEditor">) {
  const { t } = useTranslation();
  const memberId = route.params?.memberId;
  const member = useFamily((data) => data.members[memberId ?? ""]);
  const hasConsent = useFamily((data) => data.family.consentId !== null);

  // Every road to a new child passes here, so none can miss the consent.
  if (!memberId) return hasConsent ? <MemberForm /> : <ConsentForm onPutOff={navigation.goBack} />;
  if (member?.removedAt === null) return <MemberForm member={member} />;
  return (
    <Screen title={t("family.editor.edit")}>
      <EmptyState icon="user" title={t("family.editor.gone")} />
    </Screen>
  );
}
