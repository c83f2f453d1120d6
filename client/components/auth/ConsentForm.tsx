import { consentFormSchema } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Button,
  ChoiceCard,
  FieldError,
  Notice,
  Screen,
  showToast,
  TextField,
} from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { useAppDispatch } from "@/hooks/useAppStore";
import { fieldErrors } from "@/src/i18n/problems";
import { wordFailure } from "@/src/services/auth/failures";
import { ownProof } from "@/src/services/auth/proofs";
import { giveConsent } from "@/src/services/auth/session";
import { ConsentNotice } from "./ConsentNotice";
import { PrivacyLink } from "./PrivacyLink";
import { useLeaveSetup } from "./useLeaveSetup";
import { keptConsentForm } from "./useProviderReturn";

interface ConsentFormProps {
  onGiven?: () => void;
  onPutOff: () => void;
  /** Given while the account is in no family. */
  onJoin?: () => void;
}

export function ConsentForm({ onGiven, onPutOff, onJoin }: ConsentFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leave = useLeaveSetup();
  const form = useFormik({
    initialValues: keptConsentForm(),
    validate: (values) => fieldErrors(consentFormSchema.safeParse(values).error),
    async onSubmit({ signatureName }) {
      try {
        const proof = await ownProof(signatureName);
        if (!proof) return;
        await dispatch(giveConsent(signatureName, proof));
        onGiven?.();
      } catch (error) {
        showToast(wordFailure(error));
      }
    },
  });

  return (
    <Screen title={t("auth.consent.title")} onBack={leave}>
      {onJoin && (
        <Notice
          icon="users"
          text={t("auth.consent.noFamily")}
          action={{ label: t("auth.welcome.join"), onPress: onJoin }}
        />
      )}
      <AppText tone="secondary">{t("auth.consent.lead")}</AppText>
      <ConsentNotice />
      <ChoiceCard
        role="checkbox"
        title={t("auth.consent.agree")}
        selected={form.values.agreed}
        onPress={() => form.setFieldValue("agreed", !form.values.agreed)}
      />
      {form.submitCount > 0 && !form.values.agreed && (
        <FieldError text={t("auth.consent.agreeNeeded")} />
      )}
      <TextField
        {...textProps(form, "signatureName")}
        label={t("auth.consent.signature")}
        hint={t("auth.consent.signatureHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Button
        label={t("auth.consent.submit")}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label={t("auth.consent.notNow")} variant="quiet" compact onPress={onPutOff} />
      <PrivacyLink />
    </Screen>
  );
}
