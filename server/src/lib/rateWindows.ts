import { createHash } from "node:crypto";
import type { ClientRateLimitInfo, Store } from "express-rate-limit";
import type { Clock } from "./clock";
import type { RunSql } from "./database";
import { HttpError } from "./errors";

/** Counts one hit in a fixed window. Takes SQL expressions, so other statements can embed it. */
export function countHitSql(key: string, now: string, resetAt: string): string {
  return `
    INSERT INTO rate_windows AS open (key, hits, reset_at) VALUES (${key}, 1, ${resetAt})
    ON CONFLICT (key) DO UPDATE SET
      hits = CASE WHEN open.reset_at > ${now} THEN open.hits + 1 ELSE 1 END,
      reset_at = CASE WHEN open.reset_at > ${now} THEN open.reset_at ELSE excluded.reset_at END
    RETURNING hits, reset_at`;
}

const COUNT_HIT = countHitSql("$1", "$2", "$3");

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
    const now = this.clock();
    const [window] = await this.runSql<{ hits: number; reset_at: Date }>(COUNT_HIT, [
      this.storedKey(key),
      new Date(now),
      new Date(now + this.windowMs),
    ]);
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
    return `${this.prefix}:${createHash("sha256").update(key).digest("hex")}`;
  }
}
