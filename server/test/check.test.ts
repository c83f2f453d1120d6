import fs from "node:fs";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { check } from "../src/commands";
import { readSettings } from "../src/settings";
import { temporaryFolder } from "./support/databases";
import { freshDatabase } from "./support/harness";
import { startMockProviders } from "./support/mockProviders";
import { runCommand } from "./support/processes";

const DATA_DIR = temporaryFolder();
let mocks, complete;
beforeAll(async () => {
  mocks = await startMockProviders();
  complete = { ...mocks.env, DATA_DIR, PUBLIC_URL: "https://trail.example", TRUSTED_PROXIES: "1" };
});
afterAll(() => mocks.stop().then(() => fs.rmSync(DATA_DIR, { recursive: true })));

async function findings(env) {
  const lines = [];
  const spy = vi.spyOn(console, "log").mockImplementation((line) => lines.push(line));
  await check(readSettings({ ...complete, ...env })).catch((error) => lines.push(error.message));
  spy.mockRestore();
  return { lines, toFix: lines.filter((line) => line.startsWith("FIX")) };
}

test("with no settings it names what is missing, fails and makes nothing", async () => {
  const { code, output, errors } = await runCommand({ DATA_DIR }, ["check"]);
  expect(output).toMatch(/FIX {2}Set PUBLIC_URL.*\nFIX {2}Set up Google or Apple/);
  expect([code, errors]).toEqual([1, "Phones cannot sign in yet. Mend the lines marked FIX.\n"]);
  expect(fs.readdirSync(DATA_DIR)).toEqual([]);
});

test("complete settings pass, and no secret is shown", async () => {
  const database = await freshDatabase();
  onTestFinished(database.remove);
  const { lines } = await findings(database.env);
  expect(lines[0]).toMatch(/^ok +The database in .* opens\.$/);
  expect(lines.at(-1)).toBe("The settings have all that phones need to sign in.");
  expect(lines.join()).not.toMatch(/google-secret|PRIVATE KEY/);
});

test.each([
  [{ PUBLIC_URL: "http://trail.example" }, "must start with https://"],
  [{ PUBLIC_URL: "https://trail.example/app" }, "must have no path"],
  [{ TRUSTED_PROXIES: "" }, "Set TRUSTED_PROXIES"],
  [{ GOOGLE_CLIENT_SECRET: "" }, "GOOGLE_CLIENT_SECRET is needed"],
  [{ APPLE_PRIVATE_KEY: "AuthKey.p8" }, "must be the text of the .p8 file"],
])("%j is named", async (env, words) => {
  expect((await findings(env)).toFix).toEqual([expect.stringContaining(words)]);
});

test.each([
  ["invalid_client", [expect.stringContaining("Google refuses the client google-client")]],
  ["invalid_grant", []],
])("a provider that answers %s", async (error, expected) => {
  mocks.google.server.service.once("beforeResponse", (response) =>
    Object.assign(response, { statusCode: 400, body: { error } }),
  );
  expect((await findings({})).toFix).toEqual(expected);
});
