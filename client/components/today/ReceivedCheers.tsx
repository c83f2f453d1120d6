import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText, Emoji } from "@/components/ui";
import type { ShownRow } from "./useRow";

interface ReceivedCheersProps {
  facts: ShownRow;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The cheers on the viewer's own row, whose label already speaks of them. */
export function ReceivedCheers({ facts, size, style }: ReceivedCheersProps) {
  const { cheerCount, cheerEmoji } = facts;
  if (cheerCount === 0) return null;
  return (
    <View aria-hidden style={[styles.cheers, style]}>
      <Emoji size={size}>{cheerEmoji}</Emoji>
      {cheerCount > 1 && (
        <AppText variant="label" tone="heart" allowFontScaling={false}>
          {cheerCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cheers: { flexDirection: "row", alignItems: "center", gap: 2, pointerEvents: "none" },
});
