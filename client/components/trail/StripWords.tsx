import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { fonts } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** A small trail's two lines, on a pale patch so that they read over any sky. */
export function StripWords({ headline, detail }: { headline: string; detail: string }) {
  const palette = usePalette();
  return (
    <View style={[styles.patch, { backgroundColor: `${palette.page}b8` }]}>
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.headline}
      >
        {headline}
      </AppText>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.detail}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  patch: { maxWidth: "100%", paddingHorizontal: 7, paddingVertical: 2, borderRadius: 11 },
  headline: { fontFamily: fonts.heavy, fontSize: 12, lineHeight: 14 },
  detail: { fontSize: 11, lineHeight: 13 },
});
