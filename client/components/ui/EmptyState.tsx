import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.empty}>
      <View style={[styles.circle, { backgroundColor: palette.tint }]}>
        <Icon name={icon} size={32} color={palette.accentStrong} />
      </View>
      <AppText variant="heading" center style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="secondary" center style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: "100%",
    maxWidth: 340,
    alignSelf: "center",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  text: { alignSelf: "stretch" },
  action: { maxWidth: "100%", marginTop: spacing.sm },
});
