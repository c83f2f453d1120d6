import { StyleSheet, View } from "react-native";
import { AppText, Emoji } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface GroupHeadingProps {
  title: string;
  /** For a child who does not read yet. */
  picture?: string;
}

export function GroupHeading({ title, picture }: GroupHeadingProps) {
  return (
    <View style={styles.heading}>
      {!!picture && <Emoji size={22}>{picture}</Emoji>}
      <AppText
        variant={picture ? "bodyStrong" : "label"}
        tone="secondary"
        role="heading"
        aria-level={3}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingTop: 6 },
  title: { flexShrink: 1 },
});
