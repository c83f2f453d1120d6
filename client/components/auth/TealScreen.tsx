import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface TealScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

export function TealScreen({ header, children }: TealScreenProps) {
  const { gradientStart, gradientEnd } = usePalette();
  return (
    <Screen
      header={header}
      backdrop={<LinearGradient colors={[gradientStart, gradientEnd]} style={styles.fill} />}
      contentStyle={styles.content}
    >
      <StatusBar style="light" />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { maxWidth: 440, gap: spacing.md },
});
