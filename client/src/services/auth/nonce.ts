import { newId } from "@/src/services/ids";
import { sha256Hex } from "@/src/services/sha256";

export const freshSecret = (): string => newId() + newId() + newId();

/** The provider sees only the nonce. The secret behind it is shown to our server alone. */
export const nonceOf = (secret: string): string => sha256Hex(secret);
