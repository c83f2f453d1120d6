import { memberNameSchema } from "@family-trail/core";
import type { IdentityProof } from "@family-trail/core/accounts";
import { useFormik } from "formik";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button, Sheet, TextField } from "@/components/ui";
import { fieldErrors } from "@/src/i18n/problems";
import { deviceFacts } from "@/src/services/auth/deviceFacts";
import { hasCode, wordFailure } from "@/src/services/auth/failures";
import { hostLocalSheet, localProof, readLocalKey } from "@/src/services/auth/localProof";
import { textProps } from "./formFields";

interface LocalSignInSheetProps {
  known: { name: string; key: string };
  onDone: (proof: IdentityProof | null) => void;
}

const formSchema = z.object({ name: memberNameSchema, key: z.string().trim().min(1, "required") });

function LocalSignInSheet({ known, onDone }: LocalSignInSheetProps) {
  const { t } = useTranslation();
  const [needsKey, setNeedsKey] = useState(!known.key);
  const form = useFormik({
    initialValues: known,
    validate: (values) => fieldErrors(formSchema.safeParse(values).error),
    async onSubmit({ name, key }, { setFieldError }) {
      try {
        onDone(await localProof(name, key));
      } catch (error) {
        const isKeysFault = hasCode(error, "wrong_key");
        if (isKeysFault) setNeedsKey(true);
        setFieldError(isKeysFault ? "key" : "name", wordFailure(error));
      }
    },
  });

  return (
    <Sheet
      visible
      title={t("auth.local.title")}
      subtitle={t("auth.local.subtitle")}
      onClose={() => onDone(null)}
      footer={
        <Button
          label={t("auth.local.submit")}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        {...textProps(form, "name")}
        label={t("auth.local.name")}
        hint={t("auth.local.nameHint")}
        autoFocus
        autoCorrect={false}
      />
      {needsKey && (
        <TextField
          {...textProps(form, "key")}
          label={t("auth.local.key")}
          hint={t("auth.local.keyHint")}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          selectTextOnFocus
        />
      )}
    </Sheet>
  );
}

/** Plays the local provider's page whenever an ID token is asked of it. */
export function LocalSignInHost() {
  const [asking, setAsking] = useState<LocalSignInSheetProps>();

  useEffect(() => {
    hostLocalSheet(async ({ suggestName, answer }) => {
      const name = (suggestName && (await deviceFacts.read("localName"))) || "";
      setAsking({
        known: { name, key: (await readLocalKey()) ?? "" },
        onDone(proof) {
          setAsking(undefined);
          answer(proof);
        },
      });
    });
    return () => hostLocalSheet(undefined);
  }, []);

  return asking ? <LocalSignInSheet {...asking} /> : null;
}
