import { lookOf } from "@family-trail/core/trail";
import { StyleSheet } from "react-native";
import type { Pose } from "@/components/companions/art/poses";
import { Companion } from "@/components/companions/Companion";
import { AppText, Card } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useViewer } from "@/hooks/useFamily";

interface CompanionCardProps {
  pose: Pose;
  title: string;
  detail?: string;
}

/** Stands where a column has nothing to tap. */
export function CompanionCard({ pose, title, detail }: CompanionCardProps) {
  const child = useViewer();
  return (
    <Card tinted={pose === "glad"} style={styles.card}>
      {lookOf(child) === "storybook" && <Companion memberId={child.id} pose={pose} size={112} />}
      <AppText center variant="heading" style={styles.words}>
        {title}
      </AppText>
      {!!detail && (
        <AppText center variant="caption" tone="secondary" style={styles.words}>
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs },
  words: { alignSelf: "stretch" },
});
