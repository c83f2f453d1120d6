import { hash } from "node:crypto";
import { DAY_MS } from "../../lib/clock";
import type { Transaction } from "../../lib/database";

/** What a restore must not undo. The subject is a member, except where it says otherwise. */
export type EndingKind =
  | "family_deleted" // The family.
  | "account_deleted" // The account, whatever family it is in.
  | "member_removed"
  | "member_erased"
  | "sign_in_unlinked"
  | "organizer_replaced"; // The member who took over.

export const ENDING_DAYS = 400;
export const ENDING_MS = ENDING_DAYS * DAY_MS;

/** Ids are kept as hashes, which mean something only to whoever holds an older backup. */
export const endingIdOf = (id: string): string => hash("sha256", `ending:${id}`);

/** Call in the transaction that ends the thing. */
export async function recordEndings(
  tx: Transaction,
  kind: EndingKind,
  { familyId = "", now }: { familyId?: string; now: number },
  subjectIds: string[],
): Promise<void> {
  const ending = { kind, familyId: familyId && endingIdOf(familyId), endedAt: new Date(now) };
  const data = subjectIds.map((id) => ({ ...ending, subjectId: endingIdOf(id) }));
  if (data.length > 0) await tx.ending.createMany({ data, skipDuplicates: true });
}
