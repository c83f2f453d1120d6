import type { PullAnswer } from "@family-trail/core";
import { HttpError } from "../../lib/errors";
import { readCursor, writeCursor, type Position } from "./cursor";
import type { Ledger } from "./ledger";
import { patchOf } from "./records";

export const PAGE_BYTES = 512 * 1024;

export interface Reader {
  familyId: string;
  /** The member whose pushes come along. */
  memberId?: string;
  pageBytes: number;
}

export type Page = Omit<PullAnswer, "format" | "serverTime"> & { head: Position };

export const missingFamily = () => new HttpError(404, "no_family", "There is no such family.");

/** What changed after `since`, or the first page of everything when our history lacks `since`. */
export async function readPage(ledger: Ledger, reader: Reader, since: string): Promise<Page> {
  const { familyId, memberId: recipientId, pageBytes } = reader;
  const cursor = readCursor(since);
  const after = cursor?.after ?? 0;
  const result = await ledger.read({
    familyId,
    since: cursor?.head,
    after,
    pageBytes,
    recipientId,
  });
  if (result.outcome === "missing") throw missingFamily();
  if (result.outcome === "behind") return { ...(await readPage(ledger, reader, "")), behind: true };

  const { head, records, pushes } = result;
  const reached = records.at(-1)?.[2] ?? head.seq;
  const more = reached < head.seq;
  return {
    patch: patchOf(records),
    cursor: writeCursor(head, reached),
    more,
    behind: false,
    pushes,
    head,
  };
}
