import type { FamilyData, Patch } from "@family-trail/core";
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
  /** Those who stay in the family, but without their sign-in. */
  unlinkedIds: string[];
  now: number;
}
