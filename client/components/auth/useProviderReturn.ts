import { useEffect, useState } from "react";
import { showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { navigationRef } from "@/src/navigation/navigationRef";
import { wordFailure } from "@/src/services/auth/failures";
import { proofFromAnswer } from "@/src/services/auth/providerAnswer";
import { providerPage } from "@/src/services/auth/providerPage";
import { beginSession, giveConsent } from "@/src/services/auth/session";
import type { AppStore } from "@/src/store/createAppStore";

let unfinished = providerPage.cameBackFrom();
let signatureName = unfinished?.pending.signatureName;

/** The consent form as it was left for the provider's page, if consent then did not go through. */
export const keptConsentForm = () => ({
  agreed: !!signatureName,
  signatureName: signatureName ?? "",
});

async function finish({ dispatch }: AppStore): Promise<void> {
  if (!unfinished) return;
  const { pending, answerUrl } = unfinished;
  unfinished = null;
  const proof = await proofFromAnswer(pending, answerUrl);
  if (!proof) return;
  await dispatch(signatureName ? giveConsent(signatureName, proof) : beginSession(proof));
  signatureName = undefined;
}

/** Finishes the sign-in or consent that a browser has come back from. True while that goes on. */
export function useProviderReturn(): boolean {
  const store = useAppStore();
  const [wasConsent] = useState(!!unfinished && !!signatureName);
  const [isFinishing, setFinishing] = useState(!!unfinished);

  useEffect(() => {
    if (isFinishing) {
      finish(store)
        .catch((error) => showToast(wordFailure(error)))
        .finally(() => setFinishing(false));
    } else if (wasConsent && store.getState().account.status === "inFamily") {
      // In a family, consent is asked for on the way to adding a child.
      navigationRef.navigate("MemberEditor");
    }
  }, [isFinishing, wasConsent, store]);
  return isFinishing;
}
