import type { Change, FamilyData, Patch, Refusal } from "@family-trail/core";
import type { Transaction } from "../../lib/database";

/**
 * The write path for what the server itself changes. Each callback runs in one transaction with
 * the family locked: it must query through `tx` alone, and throwing undoes everything.
 * A family that does not exist is a 404.
 */
export interface Families {
  create(familyId: string, make: (tx: Transaction) => Promise<Patch>): Promise<void>;
  read(familyId: string): Promise<FamilyData>;
  /** Stores the patch with the callback's queries, then relays it to the family's phones. */
  update<Result>(
    familyId: string,
    edit: (data: FamilyData, tx: Transaction) => Promise<{ patch?: Patch; result: Result }>,
  ): Promise<Result>;
  /** Deletes every record of the family, with whatever `alongside` deletes. */
  remove<Result>(
    familyId: string,
    alongside: (data: FamilyData, tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

export interface Departure {
  familyId: string;
  removedIds: string[];
  purgedIds: string[];
  now: number;
}

export type ChangeScreening = Pick<FamilyHooks, "vetChange" | "cleanChange">;

/** How accounts take part in changes that arrive through sync. */
export interface FamilyHooks {
  vetChange(change: Change): Refusal | undefined;
  /** The change as it is stored, once it has passed vetting. */
  cleanChange(change: Change): Change;
  /** Runs in the write's transaction. The members' sockets are closed after the commit. */
  membersLeft(tx: Transaction, departure: Departure): Promise<void>;
}
