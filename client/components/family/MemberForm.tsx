import { isAdult, memberFieldsSchema, nextMemberColor, type Member } from "@family-trail/core";
import { memberDrafts, type MemberValues } from "@family-trail/core/accounts";
import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { CompanionRow } from "@/components/companions/CompanionRow";
import { Button, Screen, TextField } from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { useCommit } from "@/hooks/useCommit";
import { useFamily } from "@/hooks/useFamily";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { fieldErrors } from "@/src/i18n/problems";
import { newId } from "@/src/services/ids";
import { AgeBandPicker } from "./AgeBandPicker";
import { AvatarPicker } from "./AvatarPicker";
import { ColorPicker } from "./ColorPicker";
import { MemberActions } from "./MemberActions";
import { wordStanding } from "./standing";
import { usePhotoChoice } from "./usePhotoChoice";

interface MemberFormProps {
  /** Left out when adding a child. */
  member?: Member;
}

const formSchema = z.looseObject(memberFieldsSchema.shape);

export function MemberForm({ member }: MemberFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const freeColor = useFamily(nextMemberColor);
  const jpeg = useFamily((data) => data.photos[member?.id ?? ""]?.jpeg ?? null);
  // Chosen once, so that a double tap on Save adds one child.
  const [memberId] = useState(() => member?.id ?? newId());
  const [before] = useState<MemberValues>({
    displayName: member?.displayName ?? "",
    ageBand: member?.ageBand ?? "Kid",
    color: member?.color ?? freeColor,
    jpeg,
  });

  const photo = usePhotoChoice();
  const form = useFormik({
    initialValues: before,
    validate: (values) => fieldErrors(formSchema.safeParse(values).error),
    async onSubmit(typed) {
      const values = await photo.completed(typed);
      if (values && commit(...memberDrafts(memberId, values, member && before))) leave();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  function leave() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const { values } = form;
  return (
    <Screen
      title={t(member ? "family.editor.edit" : "family.addChild")}
      subtitle={member && wordStanding(member)}
      footer={
        <Button label={t("common.save")} loading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <TextField
        {...textProps(form, "displayName")}
        label={t(member ? "family.editor.name" : "family.editor.childName")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!(member && isAdult(member)) && (
        <AgeBandPicker
          value={values.ageBand}
          hasSignIn={member?.hasSignIn}
          onChange={(band) => form.setFieldValue("ageBand", band)}
        />
      )}
      <AvatarPicker
        name={values.displayName}
        color={values.color}
        jpeg={values.jpeg}
        choice={photo}
        onChange={(picked) => form.setFieldValue("jpeg", picked)}
      />
      <ColorPicker value={values.color} onChange={(color) => form.setFieldValue("color", color)} />
      {member && !isAdult(member) && <CompanionRow member={member} />}
      {member && <MemberActions member={member} onRemoved={leave} />}
    </Screen>
  );
}
