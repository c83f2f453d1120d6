import type { ServerContext } from "../context";
import { HttpError } from "../lib/errors";

export async function checkHealth({ prisma }: ServerContext): Promise<{ status: "ok" }> {
  await prisma.$queryRaw`SELECT 1`.catch(() => {
    throw new HttpError(503, "unavailable", "The database does not answer.");
  });
  return { status: "ok" };
}
