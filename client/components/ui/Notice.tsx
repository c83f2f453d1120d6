import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** Something worth knowing that is nobody's fault. */
export function Notice({ text, icon = "info", action }: NoticeProps) {
  const palette = usePalette();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: palette.note }]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={palette.milestone} />
        <AppText variant="caption" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, fontSize: 14, lineHeight: 19 },
  action: { alignSelf: "flex-end" },
});
