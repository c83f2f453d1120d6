import type { Member } from "@family-trail/core";
import { codeKindFor, type CodeRequest } from "@family-trail/core/accounts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ListRow, MemberAvatar } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useSignedInMember } from "@/hooks/useFamily";
import { wordStanding } from "./standing";

interface MemberRowProps {
  member: Member;
  busy: boolean;
  onIssueCode: (request: CodeRequest) => void;
}

export function MemberRow({ member, busy, onIssueCode }: MemberRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName: name } = member;
  const isSelf = useSignedInMember().id === id;
  const kind = codeKindFor(member);
  const action = t(kind === "teen" ? "family.issueTeenCode" : "family.issueAdultCode");
  return (
    <View>
      <ListRow
        title={isSelf ? t("family.you", { name }) : name}
        detail={wordStanding(member)}
        start={<MemberAvatar memberId={id} size={sizes.touch} />}
        onPress={() => navigation.navigate("MemberEditor", { memberId: id })}
      />
      {kind && (
        <Button
          compact
          variant="secondary"
          icon="key"
          label={action}
          aria-label={t("family.issueCodeFor", { action, name })}
          disabled={busy}
          onPress={() => onIssueCode({ kind, targetMemberId: id })}
          style={styles.code}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "flex-start", marginStart: sizes.touch + spacing.md },
});
