import { hash } from "node:crypto";
import type { ClientRateLimitInfo, Store } from "express-rate-limit";
import type { Clock } from "./clock";
import type { RunSql } from "./database";
import { HttpError } from "./errors";

export function tooManyRequests(waitMs: number): HttpError {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new HttpError(429, "rate_limited", `Too many requests. Wait ${seconds} s.`, seconds);
}

/** An express-rate-limit store in the database, so that every process counts together. */
export class RateWindowStore implements Store {
  constructor(
    readonly prefix: string,
    private readonly windowMs: number,
    private readonly runSql: RunSql,
    private readonly clock: Clock,
  ) {}

  async increment(key: string): Promise<ClientRateLimitInfo> {
    const [window] = await this.runSql<{ hits: number; reset_at: Date }>(
      "SELECT hits, reset_at FROM count_hit($1, $2, $3)",
      [this.storedKey(key), new Date(this.clock()), this.windowMs],
    );
    return { totalHits: window?.hits ?? 1, resetTime: window?.reset_at };
  }

  async decrement(key: string): Promise<void> {
    await this.runSql("UPDATE rate_windows SET hits = hits - 1 WHERE key = $1 AND hits > 0", [
      this.storedKey(key),
    ]);
  }

  async resetKey(key: string): Promise<void> {
    await this.runSql("DELETE FROM rate_windows WHERE key = $1", [this.storedKey(key)]);
  }

  // Keys are addresses, device ids and tokens, none of which belong in the database.
  private storedKey(key: string): string {
    return `${this.prefix}:${hash("sha256", key)}`;
  }
}
