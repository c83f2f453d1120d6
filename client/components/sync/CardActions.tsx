import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { Button, showToast } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface Action {
  label: string;
  onPress: () => void;
}

interface CardActionsProps {
  /** Tells one card's buttons from the next one's, for screen readers. */
  subject: string;
  main: (Action | false)[];
  others: (Action | false)[];
}

export const copyAction = (text: string): Action => ({
  label: t("sync.copy"),
  onPress: async () =>
    showToast(t((await setStringAsync(text)) ? "sync.copied" : "sync.notCopied")),
});

export function CardActions({ subject, main, others }: CardActionsProps) {
  const row = (actions: (Action | false)[], variant: "secondary" | "quiet") => (
    <View style={styles.row}>
      {actions.map(
        (action) =>
          action && (
            <Button
              key={action.label}
              compact
              variant={variant}
              aria-label={t("sync.changeOf", { action: action.label, subject })}
              style={styles.button}
              {...action}
            />
          ),
      )}
    </View>
  );
  return (
    <View style={styles.rows}>
      {row(main, "secondary")}
      {row(others, "quiet")}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
