import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./readPicked";

/** The phone holds the whole file in memory. Three busy years come to under a fifth of this. */
export const MOST_FILE_BYTES = 100_000_000;

/** Any type is offered, since a file that came by mail or a drive has often lost its own. */
export async function pickFile(): Promise<{ text: string } | "cancelled" | "tooLarge"> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return "cancelled";
  const file = readPicked(picked);
  try {
    return (picked.size ?? 0) > MOST_FILE_BYTES ? "tooLarge" : { text: await file.text() };
  } finally {
    file.delete();
  }
}
