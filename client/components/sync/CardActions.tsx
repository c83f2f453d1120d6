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
  /** The last is the main one. */
  actions: (Action | false)[];
}

export const copyAction = (text: string): Action => ({
  label: t("sync.copy"),
  onPress: async () =>
    showToast(t((await setStringAsync(text)) ? "sync.copied" : "sync.notCopied")),
});

export function CardActions({ subject, actions }: CardActionsProps) {
  return (
    <View style={styles.actions}>
      {actions.map(
        (action) =>
          action && (
            <Button
              key={action.label}
              compact
              variant={action === actions.at(-1) ? "secondary" : "quiet"}
              aria-label={t("sync.changeOf", { action: action.label, subject })}
              {...action}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    rowGap: spacing.xs,
  },
});
