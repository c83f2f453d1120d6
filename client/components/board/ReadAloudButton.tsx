import { t } from "i18next";
import { useSyncExternalStore } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { hasVoice, readAloud, watchVoice } from "@/src/services/voice/readAloud";
import { MultiTouchable } from "./MultiTouchable";

interface ReadAloudButtonProps {
  text: string;
  style: StyleProp<ViewStyle>;
}

/** Absent on a device without a voice of its own. */
export function ReadAloudButton({ text, style }: ReadAloudButtonProps) {
  const palette = usePalette();
  if (!useSyncExternalStore(watchVoice, hasVoice)) return null;
  return (
    <MultiTouchable
      role="button"
      aria-label={t("child.readAloud", { text })}
      onPress={() => void readAloud(text)}
      style={[styles.button, style]}
    >
      <View style={[styles.disc, { backgroundColor: palette.muted }]}>
        <Icon name="volume-2" size={16} color={palette.secondary} />
      </View>
    </MultiTouchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  button: { ...centred, width: sizes.touch, height: sizes.touch },
  disc: { ...centred, width: 30, height: 30, borderRadius: radii.pill },
});
