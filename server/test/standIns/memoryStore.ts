import type { Departure } from "../../src/services/families/types";
import {
  ORIGIN,
  type Commit,
  type Position,
  type StoredRecord,
} from "../../src/services/sync/commits";
import type { LockableStore, LockedStore, RecordQuery } from "../../src/services/sync/store";

const isSame = (a: Position, b: Position) => a.seq === b.seq && a.mark === b.mark;

/** The last write of each record that was not purged, oldest first. */
function recordsAfter(commits: Commit[]) {
  const gone = new Set(commits.flatMap(({ goneIds }) => goneIds));
  const written = commits.flatMap(({ records }) => records);
  return [...new Map(written.map((record) => [record.kind + record.id, record])).values()]
    .filter(({ kind, id }) => !gone.has(id) || kind === "gone" || kind === "family")
    .sort((a, b) => a.seq - b.seq);
}

/** A database that is only a list of commits. A copy of the list is a backup. */
export class MemoryStore implements LockableStore {
  commits: Commit[] = [];

  constructor(
    private readonly endAccess: (departure: Departure) => Promise<void>,
    private readonly pageBytes = 512 * 1024,
  ) {}

  private commitsOf(familyId: string): Commit[] {
    return this.commits.filter((commit) => commit.familyId === familyId);
  }

  private appliedAmong(familyId: string, ids: string[]): string[] {
    return this.commitsOf(familyId)
      .flatMap(({ changeIds }) => changeIds)
      .filter((id) => ids.includes(id));
  }

  async read({ familyId, since, after, memberId }: RecordQuery) {
    const commits = this.commitsOf(familyId);
    const last = commits.at(-1);
    if (!last) return "noFamily" as const;
    if (since && !commits.some(({ to }) => isSame(to, since))) return "unknownPosition" as const;

    const all = recordsAfter(commits);
    let bytes = 0;
    const records = [
      ...all.filter(({ kind }) => kind === "family" && after === 0),
      ...all.filter(
        ({ seq, body }) => seq > after && bytes < this.pageBytes && (bytes += body.length),
      ),
    ];
    const reader = all.find(({ kind, id }) => kind === "members" && id === memberId);
    return {
      head: last.to,
      latestStamp: last.latestStamp,
      records: records.map(({ kind, id, body, seq }): StoredRecord => [
        kind,
        id,
        JSON.parse(body),
        seq,
      ]),
      pushes: commits
        .flatMap(({ to, pushes }) => (since && to.seq > since.seq ? pushes : []))
        .filter(({ toId }) => toId === memberId),
      reader: JSON.parse(reader?.body ?? "null"),
    };
  }

  async save(commit: Commit): Promise<boolean> {
    const { familyId, from, changeIds } = commit;
    const head = this.commitsOf(familyId).at(-1)?.to ?? ORIGIN;
    const fits = isSame(head, from) && this.appliedAmong(familyId, changeIds).length === 0;
    if (fits) this.commits.push(commit);
    return fits;
  }

  /** There is one process, whose writes take turns anyway. */
  lock<Result>(familyId: string, work: (store: LockedStore) => Promise<Result>): Promise<Result> {
    return work({
      read: (query) => this.read(query),
      save: (commit) => this.save(commit).then(() => true),
      findApplied: async (ids) => this.appliedAmong(familyId, ids),
      endAccess: this.endAccess,
    });
  }
}
