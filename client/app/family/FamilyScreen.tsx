import { isAdult, membersOf, type Member } from "@family-trail/core";
import type { JoinCode } from "@family-trail/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeSheet, useCodeWords } from "@/components/family/CodeSheet";
import { MemberRow } from "@/components/family/MemberRow";
import { RenameFamilySheet } from "@/components/family/RenameFamilySheet";
import { useJoinCodes } from "@/components/family/useJoinCodes";
import { AppText, Button, IconButton, ListRow, Screen, Section } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

function CodeRow({ code, onPress }: { code: JoinCode; onPress: () => void }) {
  return <ListRow icon="key" {...useCodeWords(code)} onPress={onPress} />;
}

export function FamilyScreen({ navigation }: RouteProps<"Family">) {
  const { t } = useTranslation();
  const name = useFamily((data) => data.family.name);
  const members = useFamily(membersOf);
  const children = members.filter((member) => !isAdult(member));
  const { codes, shown, show, busy, issue, cancel } = useJoinCodes();
  const [renaming, setRenaming] = useState(false);

  const rowOf = (member: Member) => (
    <MemberRow key={member.id} member={member} busy={busy} onIssueCode={issue} />
  );

  return (
    <Screen
      title={t("family.title")}
      subtitle={name}
      headerEnd={
        <IconButton
          icon="edit-2"
          label={t("family.rename.action")}
          onPress={() => setRenaming(true)}
        />
      }
    >
      <Section title={t("family.children")}>
        {children.length === 0 && <AppText tone="secondary">{t("family.noChildren")}</AppText>}
        {children.map(rowOf)}
      </Section>
      <Button
        icon="user-plus"
        label={t("family.addChild")}
        onPress={() => navigation.navigate("MemberEditor")}
      />
      <Section title={t("family.adults")}>{members.filter(isAdult).map(rowOf)}</Section>
      <Button
        variant="secondary"
        icon="send"
        label={t("family.inviteAdult")}
        loading={busy}
        onPress={() => issue({ kind: "adult", targetMemberId: null })}
      />
      {codes.length > 0 && (
        <Section title={t("family.codes.open")}>
          {codes.map((code) => (
            <CodeRow key={code.code} code={code} onPress={() => show(code)} />
          ))}
        </Section>
      )}
      {shown && (
        <CodeSheet
          code={shown}
          onCancelCode={() => cancel(shown)}
          onClose={() => show(undefined)}
        />
      )}
      {renaming && <RenameFamilySheet name={name} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
