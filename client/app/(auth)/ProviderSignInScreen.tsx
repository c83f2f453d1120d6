import { PROVIDERS, type IdentityProof, type Provider } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ProviderButton } from "@/components/auth/ProviderButton";
import { TealScreen } from "@/components/auth/TealScreen";
import { useSignInOptions } from "@/components/auth/useSignInOptions";
import { AppText, Button, Icon, Notice, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import { useServerTask } from "@/hooks/useServerTask";
import type { RouteProps } from "@/src/navigation/routes";
import { accountApi } from "@/src/services/auth/accountApi";
import { hasCode, wordFailure } from "@/src/services/auth/failures";
import { askLocalProvider, localProof, readLocalKey } from "@/src/services/auth/localProof";
import { proofFrom } from "@/src/services/auth/proofs";
import { beginSession } from "@/src/services/auth/session";
import { ServerError } from "@/src/services/http";

export function ProviderSignInScreen({ navigation }: RouteProps<"ProviderSignIn">) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { options, failure } = useSignInOptions();
  const { busy, run } = useServerTask();
  const people = options?.local?.people ?? [];

  const signInWith = (getProof: () => Promise<IdentityProof | null>) =>
    run(async () => {
      try {
        const proof = await getProof();
        if (proof) await dispatch(beginSession(proof));
        else navigation.popTo("Welcome");
      } catch (error) {
        if (error instanceof ServerError && error.status === 401) navigation.popTo("Welcome");
        throw error;
      }
    });

  async function providerButtonProof(provider: Provider) {
    // A provider that did not answer a moment ago may be back.
    const isListed = options?.local ?? options?.[provider];
    return proofFrom(options && isListed ? options : await accountApi.signInOptions(), provider);
  }

  async function madeUpProof(name: string) {
    const key = await readLocalKey();
    return key ? localProof(name, key) : askLocalProvider(false);
  }

  const back = (
    <Touchable
      role="button"
      aria-label={t("common.back")}
      onPress={navigation.goBack}
      style={styles.back}
    >
      <Icon name="chevron-left" size={26} color={palette.onGradient} />
    </Touchable>
  );

  return (
    <TealScreen header={back}>
      <View style={styles.intro}>
        <View style={[styles.badge, { backgroundColor: palette.onGradient }]}>
          <Icon name="users" size={32} color={palette.gradientStart} />
        </View>
        <AppText variant="display" tone="onGradient" role="heading" center>
          {t("auth.signIn.title")}
        </AppText>
        <AppText tone="onGradient" center>
          {t("auth.signIn.lead")}
        </AppText>
      </View>
      <View aria-live="polite" style={styles.status}>
        {(busy || !options) && <ActivityIndicator color={palette.onGradient} aria-hidden />}
        <AppText variant="label" tone="onGradient" style={styles.statusText}>
          {busy ? t("auth.signIn.working") : !options && t("auth.signIn.waiting")}
        </AppText>
      </View>
      {hasCode(failure, "https_required") && <Notice text={wordFailure(failure)} />}
      {options?.local && <Notice icon="tool" text={t("auth.signIn.localNote")} />}
      {PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={busy || !options}
          onPress={() => signInWith(() => providerButtonProof(provider))}
        />
      ))}
      {people.length > 0 && (
        <AppText variant="label" tone="onGradient" center>
          {t("auth.signIn.madeUp")}
        </AppText>
      )}
      {people.map(({ name, role }) => (
        <Button
          key={name}
          variant="outline"
          label={t("auth.signIn.as", { name, role: t(`auth.signIn.roles.${role}`) })}
          disabled={busy}
          onPress={() => signInWith(() => madeUpProof(name))}
        />
      ))}
      <AppText variant="caption" tone="onGradient" center>
        {t("auth.signIn.children")}
      </AppText>
    </TealScreen>
  );
}

const styles = StyleSheet.create({
  back: {
    width: sizes.touch,
    height: sizes.touch,
    margin: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  intro: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
  badge: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  status: { minHeight: 20, flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
