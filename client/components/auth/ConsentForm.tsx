import { consentFormSchema } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Button,
  ChoiceCard,
  FieldError,
  Screen,
  showToast,
  TextField,
} from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { useAppDispatch } from "@/hooks/useAppStore";
import { fieldErrors } from "@/src/i18n/problems";
import { accountApi } from "@/src/services/auth/accountApi";
import { wordFailure } from "@/src/services/auth/failures";
import { ownProof } from "@/src/services/auth/proofs";
import { adoptAccount } from "@/src/services/auth/session";
import { syncNow } from "@/src/services/sync";
import { ConsentNotice } from "./ConsentNotice";
import { useLeaveSetup } from "./useLeaveSetup";

interface ConsentFormProps {
  onGiven?: () => void;
  onPutOff: () => void;
}

export function ConsentForm({ onGiven, onPutOff }: ConsentFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leave = useLeaveSetup();
  const form = useFormik({
    initialValues: { agreed: false, signatureName: "" },
    validate: (values) => fieldErrors(consentFormSchema.safeParse(values).error),
    async onSubmit({ signatureName }) {
      try {
        const proof = await ownProof(true);
        if (!proof) return;
        const account = await accountApi.giveConsent(signatureName, proof);
        dispatch(adoptAccount(account));
        if (account.membership) await syncNow();
        onGiven?.();
      } catch (error) {
        showToast(wordFailure(error));
      }
    },
  });

  return (
    <Screen title={t("auth.consent.title")} onBack={leave}>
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
    </Screen>
  );
}
