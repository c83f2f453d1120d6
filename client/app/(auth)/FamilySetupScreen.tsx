import { MEMBER_COLORS } from "@family-trail/core";
import { familyStartSchema } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { useLeaveSetup } from "@/components/auth/useLeaveSetup";
import { AgeBandPicker } from "@/components/family/AgeBandPicker";
import { AvatarPicker } from "@/components/family/AvatarPicker";
import { usePhotoChoice } from "@/components/family/usePhotoChoice";
import { AppText, Button, Screen, Section, showToast, TextField } from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { useAppDispatch } from "@/hooks/useAppStore";
import { usePref } from "@/hooks/usePref";
import { fieldErrors } from "@/src/i18n/problems";
import type { RouteProps } from "@/src/navigation/routes";
import { accountApi } from "@/src/services/auth/accountApi";
import { wordFailure } from "@/src/services/auth/failures";
import { enterFamily } from "@/src/services/auth/session";

interface SetupValues {
  familyName: string;
  displayName: string;
  childName: string;
  ageBand: "Kid" | "Teen";
  jpeg: string | null;
}

const BLANK: SetupValues = {
  familyName: "",
  displayName: "",
  childName: "",
  ageBand: "Kid",
  jpeg: null,
};

export function FamilySetupScreen({ navigation }: RouteProps<"FamilySetup">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasConsent] = usePref("consentPending");

  const requestOf = ({ familyName, displayName, childName, ...child }: SetupValues) => ({
    familyName,
    displayName,
    firstChild: hasConsent ? { ...child, displayName: childName } : undefined,
  });

  const photo = usePhotoChoice();
  const form = useFormik({
    initialValues: BLANK,
    validate(values) {
      const errors = fieldErrors(familyStartSchema.safeParse(requestOf(values)).error);
      const childName = errors["firstChild.displayName"];
      return childName ? { ...errors, childName } : errors;
    },
    async onSubmit(typed) {
      const values = await photo.completed(typed);
      if (!values) return;
      await dispatch(enterFamily(() => accountApi.startFamily(requestOf(values)))).catch((error) =>
        showToast(wordFailure(error)),
      );
    },
  });
  const leave = useLeaveSetup(form.dirty);
  const { childName, ageBand, jpeg } = form.values;

  return (
    <Screen
      title={t("auth.setup.title")}
      onBack={leave}
      footer={
        <Button
          label={t("auth.setup.submit")}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        {...textProps(form, "familyName")}
        label={t("auth.setup.familyName")}
        hint={t("auth.setup.familyNameHint")}
        autoCapitalize="words"
      />
      <TextField
        {...textProps(form, "displayName")}
        label={t("auth.setup.yourName")}
        hint={t("auth.setup.yourNameHint")}
        autoCapitalize="words"
      />
      <Section title={t("auth.setup.firstChild")}>
        <AppText variant="caption" tone="secondary">
          {t(hasConsent ? "auth.setup.moreLater" : "auth.setup.noConsent")}
        </AppText>
        {hasConsent ? (
          <>
            <TextField
              {...textProps(form, "childName")}
              label={t("family.editor.childName")}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <AgeBandPicker
              value={ageBand}
              onChange={(band) => form.setFieldValue("ageBand", band)}
            />
            <AvatarPicker
              name={childName}
              color={MEMBER_COLORS[1]}
              jpeg={jpeg}
              choice={photo}
              onChange={(picked) => form.setFieldValue("jpeg", picked)}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            icon="user-plus"
            label={t("family.addChild")}
            onPress={() => navigation.navigate("Consent")}
          />
        )}
      </Section>
      <Button
        variant="quiet"
        icon="upload"
        label={t("auth.import.title")}
        onPress={() => navigation.navigate("FamilyImport")}
      />
    </Screen>
  );
}
