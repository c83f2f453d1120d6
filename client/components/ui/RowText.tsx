import { StyleSheet, View } from "react-native";
import { AppText, type TextTone } from "./AppText";

interface RowTextProps {
  title: string;
  detail?: string;
  tone?: TextTone;
}

/** A title over a quieter line, filling the middle of a row. */
export function RowText({ title, detail, tone }: RowTextProps) {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong" tone={tone}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** What a screen reader says for such a row. */
export function rowLabel(title: string, detail?: string): string {
  return detail ? `${title}, ${detail}` : title;
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
});
