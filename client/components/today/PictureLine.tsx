import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import type { Row } from "./useRow";

/** As many of these rows' pictures as fit on a line. The control around it has the words. */
export function PictureLine({ rows }: { rows: Row[] }) {
  const steps = useFamily((data) => data.steps);
  return (
    <AppText
      aria-hidden
      tone="secondary"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.pictures}
    >
      {rows.map((row) => steps[row.stepId]?.picture).join(" ")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 1, fontSize: 18, lineHeight: 26 },
});
