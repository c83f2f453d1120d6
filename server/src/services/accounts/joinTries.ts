import { WRONG_CODES_PER_HOUR } from "@family-trail/core/accounts";
import type { ServerContext } from "../../context";
import { HttpError } from "../../lib/errors";
import { randomId } from "./access";
import { hashToken } from "./sessions";
import { HOUR_MS } from "../../lib/clock";

export const accountTriesKey = (accountId: string): string => hashToken(`account:${accountId}`);

/**
 * Counts a try as wrong before it is made, so that guesses sent all at once get no extra turns.
 * Gives a function that takes the count back.
 */
export async function countTry(
  { prisma, clock }: ServerContext,
  accountId: string,
  deviceId: string,
): Promise<() => Promise<unknown>> {
  const now = clock();
  const keys = [accountTriesKey(accountId), hashToken(`device:${deviceId}`)];
  const data = keys.map((who) => ({ id: randomId(), who, missedAt: new Date(now) }));
  await prisma.joinMiss.createMany({ data });
  const takeBack = () =>
    prisma.joinMiss.deleteMany({ where: { id: { in: data.map(({ id }) => id) } } });

  const misses = await prisma.joinMiss.findMany({
    where: { who: { in: keys }, missedAt: { gt: new Date(now - HOUR_MS) } },
    orderBy: { missedAt: "desc" },
  });
  const lockedSince = keys.flatMap(
    (who) => misses.filter((miss) => miss.who === who)[WRONG_CODES_PER_HOUR]?.missedAt ?? [],
  );
  if (lockedSince.length === 0) return takeBack;

  await takeBack();
  const seconds = Math.ceil((Math.max(...lockedSince.map(Number)) + HOUR_MS - now) / 1000);
  throw new HttpError(429, "code_locked", "Too many wrong codes. Try again later.", seconds);
}
