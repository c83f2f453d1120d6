import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { AppText } from "./AppText";

interface SectionProps {
  title: string;
  end?: ReactNode;
  children: ReactNode;
}

export function Section({ title, end, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        {end}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
