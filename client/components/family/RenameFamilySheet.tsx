import { familyNameSchema } from "@family-trail/core";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { Button, Sheet, TextField } from "@/components/ui";
import { textProps } from "@/components/ui/textProps";
import { useCommit } from "@/hooks/useCommit";
import { fieldErrors } from "@/src/i18n/problems";

interface RenameFamilySheetProps {
  name: string;
  onClose: () => void;
}

const formSchema = z.object({ name: familyNameSchema });

export function RenameFamilySheet({ name, onClose }: RenameFamilySheetProps) {
  const { t } = useTranslation();
  const commit = useCommit();
  const form = useFormik({
    initialValues: { name },
    validate: (values) => fieldErrors(formSchema.safeParse(values).error),
    async onSubmit(values) {
      if (commit({ type: "family.rename", ...values })) onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t("family.rename.action")}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={form.submitForm} />}
    >
      <TextField {...textProps(form, "name")} label={t("family.rename.name")} autoFocus />
    </Sheet>
  );
}
