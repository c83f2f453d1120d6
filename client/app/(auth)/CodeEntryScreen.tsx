import { type CodePreview, groupedCode, joinRequestSchema } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import * as z from "zod/mini";
import { CodeRoleCard } from "@/components/auth/CodeRoleCard";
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

const formSchema = z.omit(joinRequestSchema, { deviceId: true });

export function CodeEntryScreen({ navigation }: RouteProps<"CodeEntry">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leave = useLeaveSetup();
  const [hasConsent] = usePref("consentPending");
  const [invitation, setInvitation] = usePref("invitation");
  const invited = invitation ? groupedCode(invitation) : "";
  const [preview, setPreview] = useState<CodePreview & { code: string }>();
  const previewOf = (code: string) => (preview?.code === code ? preview : undefined);
  const requestOf = ({ code, displayName }: { code: string; displayName: string }) =>
    previewOf(code)?.memberName === null ? { code, displayName } : { code };

  // The first press shows what the code gives, and only the second uses it.
  const form = useFormik({
    initialValues: { code: invited, displayName: "" },
    enableReinitialize: !!invited,
    validate: (values) => fieldErrors(formSchema.safeParse(requestOf(values)).error),
    validateOnBlur: false,
    async onSubmit(values, { setFieldError }) {
      try {
        const request = { ...requestOf(values), deviceId: await readDeviceId() };
        if (previewOf(values.code)) await dispatch(enterFamily(() => accountApi.join(request)));
        else setPreview({ ...(await accountApi.previewCode(request)), code: values.code });
      } catch (error) {
        setFieldError("code", wordFailure(error));
        if (hasCode(error, "code_invalid")) setInvitation(null);
      }
    },
  });
  const { submitForm } = form;
  const holdsInvitation = !!invited && form.values.code === invited;
  useEffect(() => {
    if (holdsInvitation && !preview) void submitForm();
  }, [holdsInvitation, preview, submitForm]);
  const shown = previewOf(form.values.code);

  return (
    <Screen
      title={t("auth.code.title")}
      onBack={leave}
      footer={
        <Button
          label={t(shown ? "auth.code.submit" : "auth.code.check")}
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
        autoFocus={!invitation}
        style={styles.code}
      />
      {shown && <CodeRoleCard {...shown} />}
      {shown?.memberName === null && (
        <TextField
          {...textProps(form, "displayName")}
          label={t("auth.setup.yourName")}
          hint={t("auth.setup.yourNameHint")}
          autoCapitalize="words"
        />
      )}
      {!shown && (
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
