import { WIPE_REASONS } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PrivacyLink } from "@/components/auth/PrivacyLink";
import { TealScreen } from "@/components/auth/TealScreen";
import { WelcomeTrail } from "@/components/auth/WelcomeTrail";
import { AppText, Button, Notice, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppStore";
import { usePref } from "@/hooks/usePref";
import { useTextScale } from "@/hooks/useTextScale";
import type { RouteProps } from "@/src/navigation/routes";

const ENDINGS = ["sealed", ...WIPE_REASONS] as const;
/** About what the words and buttons take, so that the picture gives way on a short screen. */
const WORDS_HEIGHT = 480;
/** Breaks the tagline at its second comma. */
const TAGLINE_WIDTH = 220;

export function WelcomeScreen({ navigation }: RouteProps<"Welcome">) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const [, setWantsToJoin] = usePref("wantsToJoin");
  const [invitation] = usePref("invitation");
  const ending = useAppSelector(({ account }) => ENDINGS.find((each) => each === account.endedBy));
  const room = height - WORDS_HEIGHT - (ending ? 80 : 0);

  function carryOn(wantsToJoin: boolean) {
    setWantsToJoin(wantsToJoin);
    navigation.navigate("ProviderSignIn");
  }

  return (
    <TealScreen>
      <View style={styles.hero}>
        <WelcomeTrail side={Math.max(140, Math.min(width - 80, room, 320))} />
        <View style={styles.words}>
          <AppText
            variant="display"
            tone="onGradient"
            role="heading"
            center
            maxFontSizeMultiplier={1.5}
          >
            {t("common.appName")}
          </AppText>
          <AppText tone="onGradient" center style={{ maxWidth: TAGLINE_WIDTH * textScale }}>
            {t("auth.welcome.tagline")}
          </AppText>
        </View>
      </View>
      {ending && <Notice text={t(`auth.welcome.ended.${ending}`)} />}
      {invitation && (
        <Button variant="light" label={t("auth.welcome.accept")} onPress={() => carryOn(true)} />
      )}
      <Button
        variant={invitation ? "outline" : "light"}
        label={t("auth.welcome.start")}
        onPress={() => carryOn(false)}
      />
      {!invitation && (
        <Button variant="outline" label={t("auth.welcome.join")} onPress={() => carryOn(true)} />
      )}
      <Touchable
        role="button"
        aria-label={t("auth.welcome.returning")}
        onPress={() => carryOn(false)}
        style={styles.link}
      >
        <AppText variant="label" tone="onGradient" center>
          {t("auth.welcome.returning")}
        </AppText>
      </Touchable>
      <PrivacyLink tone="onGradient" />
    </TealScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingVertical: spacing.lg },
  words: { alignItems: "center", gap: spacing.sm },
  link: { minHeight: sizes.touch, justifyContent: "center" },
});
