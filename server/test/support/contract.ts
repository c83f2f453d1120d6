import { expect } from "vitest";
import { createMemoryServer } from "../standIns/memoryServer";
import { realBackend } from "./backends";
import { launchTestServer } from "./harness";
import { asChange } from "./phones";

/** The contract tests run on both, which keeps the stand-in true to the server. */
export const BACKENDS = {
  "the in-memory stand-in": async ({ clock } = {}) => createMemoryServer({ clock }),
  "the real server": async (options?) => {
    const server = await launchTestServer(options);
    return { ...realBackend(server), close: server.close };
  },
};

export const rename = (name, envelope = {}) =>
  asChange({ type: "family.rename", name, ...envelope });

export const failure = (status, code) => ({
  status,
  body: { success: false, error: { code, message: expect.any(String) } },
});
