import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client", import.meta.url)) } },
  test: {
    include: ["{core,server,scripts}/test/**/*.test.ts", "simulation/**/*.test.ts"],
    // On two cores the default is a single worker.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Creating an embedded database takes many seconds on a busy two-core machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
