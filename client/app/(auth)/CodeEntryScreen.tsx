import { joinRequestSchema } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLeaveSetup } from "@/components/auth/useLeaveSetup";
import { AppText, Button, Screen, TextField } from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { fonts } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppStore";
import { usePref } from "@/hooks/usePref";
import { fieldErrors } from "@/src/i18n/problems";
import type { RouteProps } from "@/src/navigation/routes";
import { accountApi } from "@/src/services/auth/accountApi";
import { readDeviceId } from "@/src/services/auth/deviceFacts";
import { hasCode, wordFailure } from "@/src/services/auth/failures";
import { enterFamily } from "@/src/services/auth/session";

const formSchema = joinRequestSchema.omit({ deviceId: true });
const BLANK = { code: "", displayName: "" };

export function CodeEntryScreen({ navigation }: RouteProps<"CodeEntry">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leave = useLeaveSetup();
  const [hasConsent] = usePref("consentPending");
  // Only the server knows whether a code adds an adult, who needs a name.
  const [needsName, setNeedsName] = useState(false);
  const requestOf = (values: typeof BLANK) => (needsName ? values : { code: values.code });

  const form = useFormik({
    initialValues: BLANK,
    validate: (values) => fieldErrors(formSchema.safeParse(requestOf(values)).error),
    validateOnBlur: false,
    async onSubmit(values, { setFieldError }) {
      try {
        const request = { ...requestOf(values), deviceId: await readDeviceId() };
        await dispatch(enterFamily(() => accountApi.join(request)));
      } catch (error) {
        if (hasCode(error, "name_needed")) setNeedsName(true);
        else setFieldError("code", wordFailure(error));
      }
    },
  });

  return (
    <Screen
      title={t("auth.code.title")}
      onBack={leave}
      footer={
        <Button
          label={t("auth.code.submit")}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        {...textProps(form, "code")}
        label={t("auth.code.label")}
        placeholder={t("auth.code.example")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        maxLength={30}
        style={styles.code}
      />
      {needsName ? (
        <TextField
          {...textProps(form, "displayName")}
          label={t("auth.setup.yourName")}
          hint={t("auth.code.nameHint")}
          autoCapitalize="words"
          autoFocus
        />
      ) : (
        <>
          <AppText tone="secondary">{t("auth.code.lead")}</AppText>
          <Button
            compact
            variant="quiet"
            label={t("auth.code.start")}
            onPress={() => navigation.navigate(hasConsent ? "FamilySetup" : "Consent")}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.heavy, fontSize: 19, letterSpacing: 1.5, textAlign: "center" },
});
