import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { AppText, Touchable } from "@/components/ui";
import type { TextTone } from "@/components/ui/AppText";
import { sizes } from "@/constants/theme";
import { serverUrl } from "@/src/services/http/serverAddress";

interface PrivacyLinkProps {
  tone?: TextTone;
}

export function PrivacyLink({ tone = "accent" }: PrivacyLinkProps) {
  const label = useTranslation().t("auth.privacyPolicy");
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => Linking.openURL(`${serverUrl}/privacy`)}
      style={styles.link}
    >
      <AppText variant="caption" tone={tone} style={styles.words}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, alignSelf: "center", justifyContent: "center" },
  words: { textDecorationLine: "underline" },
});
