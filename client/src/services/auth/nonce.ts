import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { newId } from "@/src/services/ids";

export const freshSecret = (): string => newId() + newId() + newId();

/** The provider sees only the nonce. The secret behind it is shown to our server alone. */
export const nonceOf = (secret: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
