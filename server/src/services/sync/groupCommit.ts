import { compareText } from "@family-trail/core";
import type { Write, WriteResult } from "./ledger";

const MOST_PER_GROUP = 16;

interface Waiting {
  write: Write;
  resolve(result: WriteResult): void;
  reject(error: unknown): void;
}

/**
 * Under load, writes that arrive together share one round trip and one flush to disk. A write to
 * an idle server goes at once. `commitAll` answers for each write, in order, in one transaction.
 */
export function groupCommits(commitAll: (writes: Write[]) => Promise<WriteResult[]>) {
  let waiting: Waiting[] = [];
  let underWay = 0;

  async function send(group: Waiting[]): Promise<void> {
    underWay++;
    try {
      const results = await commitAll(group.map(({ write }) => write));
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      // One family's fault must not fail the others.
      if (group.length > 1) for (const each of group) void send([each]);
      else group[0]?.reject(error);
    } finally {
      underWay--;
    }
  }

  function sendWaiting(): void {
    // Every process locks families in the same order, so two groups cannot deadlock.
    const all = waiting.sort((a, b) => compareText(a.write.familyId, b.write.familyId));
    waiting = [];
    while (all.length > 0) void send(all.splice(0, MOST_PER_GROUP));
  }

  return (write: Write) =>
    new Promise<WriteResult>((resolve, reject) => {
      if (underWay === 0) void send([{ write, resolve, reject }]);
      else if (waiting.push({ write, resolve, reject }) === 1) setImmediate(sendWaiting);
    });
}
