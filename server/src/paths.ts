import { fileURLToPath } from "node:url";

// This file sits one folder below server/, as the bundle in server/dist does, so both find these.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../prisma/migrations", import.meta.url));
export const WEB_BUILD_DIR = fileURLToPath(new URL("../../client/dist", import.meta.url));
export const EMPTY_DATABASE = fileURLToPath(
  new URL("../dist/empty-database.json", import.meta.url),
);
