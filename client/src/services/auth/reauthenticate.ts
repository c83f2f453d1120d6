import { showToast } from "@/components/ui/toast";
import { accountApi } from "./accountApi";
import { wordFailure } from "./failures";
import { ownProof } from "./proofs";

/** Has the signed-in adult sign in again. True once the server agrees; a failure gets a toast. */
export async function reauthenticate(): Promise<boolean> {
  try {
    const proof = await ownProof(false);
    if (proof) await accountApi.reauthenticate(proof);
    return proof !== null;
  } catch (error) {
    showToast(wordFailure(error));
    return false;
  }
}
