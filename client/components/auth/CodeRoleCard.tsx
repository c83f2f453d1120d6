import type { CodePreview } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { AppText, Card, useAnnouncement } from "@/components/ui";

/** What a code would make of whoever uses it. */
export function CodeRoleCard({ kind, familyName, memberName }: CodePreview) {
  const { t } = useTranslation();
  const role = t(`auth.code.roles.${kind}.name`);
  const title = t(memberName ? "auth.code.joinsAsMember" : "auth.code.joinsAs", {
    familyName,
    memberName,
    role,
  });
  useAnnouncement(title);
  return (
    <Card tinted>
      <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
        {title}
      </AppText>
      <AppText tone="secondary">{t(`auth.code.roles.${kind}.detail`)}</AppText>
    </Card>
  );
}
