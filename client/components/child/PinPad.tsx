import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Icon, Touchable, useAnnouncement } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { haptic } from "@/src/services/haptics";
import { PIN_LENGTH } from "./pinLock";

interface PinPadProps {
  /** What to do now, or what went wrong. */
  prompt: string;
  disabled?: boolean;
  /** Called with the last digit, after which the pad is empty again. */
  onEntered: (pin: string) => void;
}

const DIGIT_ROWS = ["123", "456", "789"];
const TALL_FROM = 700;

export function PinPad({ prompt, disabled, onEntered }: PinPadProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const key = [styles.key, { height: useWindowDimensions().height < TALL_FROM ? 48 : 62 }];
  const [typed, setTyped] = useState("");
  useAnnouncement(prompt);

  function press(digit: string) {
    haptic("select");
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onEntered(pin);
  }

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      role="button"
      aria-label={digit}
      disabled={disabled}
      onPress={() => press(digit)}
      style={[key, { backgroundColor: palette.muted }]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <AppText variant="bodyStrong" center aria-live="polite">
        {prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t("child.pin.typed", { count: typed.length, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              place < typed.length
                ? { borderColor: palette.accentStrong, backgroundColor: palette.accentStrong }
                : { borderColor: palette.outline },
            ]}
          />
        ))}
      </View>
      <View style={[styles.keys, disabled && styles.off]}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} style={styles.row}>
            {[...digits].map(digitKey)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={key} />
          {digitKey("0")}
          <Touchable
            role="button"
            aria-label={t("child.pin.erase")}
            disabled={disabled}
            onPress={() => setTyped(typed.slice(0, -1))}
            style={key}
          >
            <Icon name="delete" color={palette.text} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: "100%", maxWidth: 320, alignSelf: "center", gap: spacing.lg },
  dots: { flexDirection: "row", justifyContent: "center", gap: spacing.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radii.pill },
  keys: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.md },
  off: { opacity: 0.4 },
});
