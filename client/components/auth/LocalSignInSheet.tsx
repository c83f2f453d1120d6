import { memberNameSchema } from "@family-trail/core";
import type { IdentityProof } from "@family-trail/core/accounts";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { Button, Sheet, TextField } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { fieldErrors } from "@/src/i18n/problems";
import { deviceFacts } from "@/src/services/auth/deviceFacts";
import { hasCode, wordFailure } from "@/src/services/auth/failures";
import { hostLocalSheet, localProof, readLocalKey } from "@/src/services/auth/localProof";

interface LocalSignInSheetProps {
  known: { name: string; key: string };
  onDone: (proof: IdentityProof | null) => void;
}

const formSchema = z.object({
  name: memberNameSchema,
  key: z.string().check(z.trim(), z.minLength(1, "required")),
});

/** It loads with the first screen, so it does without formik, which later screens bring. */
function LocalSignInSheet({ known, onDone }: LocalSignInSheetProps) {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector((state) => state.account.status !== "signedOut");
  const [needsKey, setNeedsKey] = useState(!known.key);
  const [values, setValues] = useState(known);
  const [errors, setErrors] = useState<Partial<typeof known>>({});
  const [busy, setBusy] = useState(false);

  async function submit() {
    const problems = fieldErrors(formSchema.safeParse(values).error);
    setErrors(problems);
    if (busy || Object.keys(problems).length > 0) return;
    setBusy(true);
    try {
      onDone(await localProof(values.name, values.key));
    } catch (error) {
      const isKeysFault = hasCode(error, "wrong_key");
      if (isKeysFault) setNeedsKey(true);
      setErrors({ [isKeysFault ? "key" : "name"]: wordFailure(error) });
    }
    setBusy(false);
  }

  const fieldProps = (field: keyof typeof known) => ({
    value: values[field],
    error: errors[field],
    onChangeText(text: string) {
      setValues({ ...values, [field]: text });
      setErrors({});
    },
    onSubmitEditing: submit,
  });

  return (
    <Sheet
      visible
      title={t("auth.local.title")}
      subtitle={t("auth.local.subtitle")}
      onClose={() => onDone(null)}
      footer={<Button label={t("auth.local.submit")} loading={busy} onPress={submit} />}
    >
      <TextField
        {...fieldProps("name")}
        label={t("auth.local.name")}
        hint={t(isSignedIn ? "auth.local.againHint" : "auth.local.nameHint")}
        autoFocus
        autoCorrect={false}
      />
      {needsKey && (
        <TextField
          {...fieldProps("key")}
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
