import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** In JavaScript, because a browser offers no hashing to a page served over plain HTTP. */
export const sha256Hex = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));
