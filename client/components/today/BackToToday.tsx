import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, keepToastsAbove, useBottomClearance } from "@/components/ui";
import { shadows, spacing } from "@/constants/theme";

interface BackToTodayProps {
  onPress: () => void;
}

/** Floats over the tab bar, within reach of a thumb, for as long as another day is shown. */
export function BackToToday({ onPress }: BackToTodayProps) {
  const { t } = useTranslation();
  const bottom = useBottomClearance() - spacing.md;
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      keepToastsAbove(height + spacing.sm);
      return () => keepToastsAbove(0);
    }, [height]),
  );
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.place, { bottom }]}
    >
      <Button
        compact
        icon="corner-up-left"
        label={t("today.days.backToToday")}
        onPress={onPress}
        style={shadows.floating}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
