import { showToast } from "@/components/ui";
import { accountApi } from "@/src/services/auth/accountApi";
import { wordFailure } from "@/src/services/auth/failures";
import { ownProof } from "@/src/services/auth/proofs";

/** Has the signed-in adult sign in again. True once the server agrees; a failure gets a toast. */
export async function reauthenticate(): Promise<boolean> {
  try {
    const proof = await ownProof("");
    if (proof) await accountApi.reauthenticate(proof);
    return proof !== null;
  } catch (error) {
    showToast(wordFailure(error));
    return false;
  }
}
