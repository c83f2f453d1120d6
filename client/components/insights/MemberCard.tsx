import type { Member } from "@family-trail/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, MemberAvatar } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface MemberCardProps {
  member: Member;
  detail?: string;
  children?: ReactNode;
}

export function MemberCard({ member, detail, children }: MemberCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <MemberAvatar memberId={member.id} size={36} />
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {member.displayName}
          </AppText>
          {!!detail && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
