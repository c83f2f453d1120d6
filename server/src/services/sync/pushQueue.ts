import type { PrismaClient } from "../../generated/prisma/client";

/** A cheer that no device collected in this time is no longer news. It stays in the inbox. */
const PUSH_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

export async function dropOldPushes(prisma: PrismaClient, now: number): Promise<void> {
  await prisma.cheerPush.deleteMany({ where: { queuedAt: { lt: new Date(now - PUSH_LIFE_MS) } } });
}
