import { newId } from "@/src/services/ids";
import { sha256Hex } from "@/src/services/sha256";
import type { Prefs } from "@/src/store/prefsSlice";

export type PinLock = NonNullable<Prefs["childViewLock"]>;

export const PIN_LENGTH = 4;

const FREE_TRIES = 2;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export function lockWith(pin: string): PinLock {
  const salt = newId();
  return { salt, hash: sha256Hex(salt + pin), wrongTries: 0, waitUntil: 0 };
}

export const opens = (lock: PinLock, pin: string): boolean =>
  sha256Hex(lock.salt + pin) === lock.hash;

/** Two slips cost nothing. Then the wait starts at half a minute and doubles. */
const waitAfter = (wrongTries: number): number =>
  wrongTries <= FREE_TRIES
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES - 1), LONGEST_WAIT_MS);

export function afterWrongTry(lock: PinLock, now: number): PinLock {
  const wrongTries = lock.wrongTries + 1;
  return { ...lock, wrongTries, waitUntil: now + waitAfter(wrongTries) };
}

/** A clock that was set back would stretch the wait; it starts again at its own length instead. */
export function heldToClock(lock: PinLock, now: number): PinLock {
  const latest = now + waitAfter(lock.wrongTries);
  return lock.waitUntil > latest ? { ...lock, waitUntil: latest } : lock;
}
