import type { Commit } from "./commits";
import type { LockableStore, LockedStore, RecordQuery } from "./store";

/** Throws unless the sender is let in. Given a commit, it also does what `FamilyStore.save` does. */
export type OwedCheck = (commit?: Commit) => Promise<boolean>;

/** The store for one request. It does nothing before the check, which a save takes along. */
export class StoreBehindCheck implements LockableStore {
  private checked?: Promise<boolean>;

  constructor(
    private readonly store: LockableStore,
    private readonly check: OwedCheck,
  ) {}

  async read(query: RecordQuery) {
    await (this.checked ??= this.check());
    return this.store.read(query);
  }

  async lock<Result>(familyId: string, work: (store: LockedStore) => Promise<Result>) {
    await (this.checked ??= this.check());
    return this.store.lock(familyId, work);
  }

  save(commit: Commit) {
    return this.checked?.then(() => this.store.save(commit)) ?? (this.checked = this.check(commit));
  }
}
