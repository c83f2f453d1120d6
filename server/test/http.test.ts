import fs from "node:fs";
import { get } from "node:http";
import path from "node:path";
import { LIMITS } from "@family-trail/core";
import { benchFamily } from "@family-trail/core/sample";
import { ORGANIZER } from "@family-trail/core/testing";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createLogger } from "../src/lib/logger";
import { realBackend } from "./support/backends";
import { temporaryFolder } from "./support/databases";
import { launchTestServer } from "./support/harness";
import { asChange, BarePhone, filled, seedFamily, TODAY } from "./support/phones";

const HASH = "0123456789abcdef0123456789abcdef";
const BUNDLE = `_expo/static/js/web/index-${HASH}.js`;
const FONT = `assets/node_modules/fonts/Nunito.${HASH}.ttf`;

const logLines = [];
let webDir, server, backend;
beforeAll(async () => {
  // Installed packages often live under a hidden folder, which static servers refuse by default.
  webDir = path.join(temporaryFolder(), ".hidden/dist");
  for (const file of ["index.html", BUNDLE, FONT]) {
    fs.mkdirSync(path.dirname(path.join(webDir, file)), { recursive: true });
    fs.writeFileSync(path.join(webDir, file), file);
  }
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  server = await launchTestServer({ logger, env: { WEB_DIR: webDir } });
  backend = realBackend(server);
});
afterAll(async () => {
  await server.close();
  fs.rmSync(path.join(webDir, "../.."), { recursive: true });
});

const post = (body, headers = {}) => ({
  method: "POST",
  body,
  headers: { "Content-Type": "application/json", ...headers },
});

test.each([
  ["/sync", post("{ not json"), 400, "not valid JSON"],
  ["/sync", post("[]"), 400, "expected object"],
  ["/sync", { method: "POST" }, 400, "since"],
  ["/sync", post("{}", { "Content-Encoding": "gzip" }), 400, "header"],
  ["/sync", post(`"${"x".repeat(LIMITS.requestBytes)}"`), 413, "larger than 1000000 bytes"],
  ["/sync?since=1&since=2", {}, 400, "since"],
  ["/sync", { method: "PUT" }, 404, "There is no PUT /sync"],
  ["/%E0%A4%A", {}, 400, "decode"],
  [`/_expo/static/js/web/older-${HASH}.js`, {}, 404, "There is no GET"],
])(
  "bad request %# to %s gets a 4xx that names the cause",
  async (route, request, status, cause) => {
    const { token } = (await seedFamily(backend)).organizer;
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const response = await fetch(server.url + route, { ...request, headers });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({
      success: false,
      error: { message: expect.stringContaining(cause) },
    });
  },
);

test.each([
  ["/", "index.html", "no-cache"],
  ["/goals/some-goal", "index.html", "no-cache"],
  [`/${BUNDLE}`, BUNDLE, "public, max-age=31536000, immutable"],
  [`/${FONT}`, FONT, "public, max-age=31536000, immutable"],
])("%s serves %s", async (route, file, caching) => {
  const response = await fetch(server.url + route, { headers: { Accept: "text/html" } });
  expect(await response.text()).toBe(file);
  expect(response.headers.get("Cache-Control")).toBe(caching);
  expect(response.headers.get("Content-Security-Policy")).toContain("script-src 'self';");
  expect(response.headers.get("Cross-Origin-Opener-Policy")).toBe("same-origin");
});

test("every route answers with the security headers, also when it refuses", async () => {
  for (const { method, path: route } of server.routes) {
    const { headers } = await fetch(server.url + route, { method });
    expect(headers.get("Content-Security-Policy"), route).toContain("default-src 'self';");
    expect(headers.get("Strict-Transport-Security"), route).toContain("max-age");
    expect(headers.get("X-Content-Type-Options"), route).toBe("nosniff");
    expect(headers.get("Cache-Control"), route).toBe("no-store");
  }
});

test("a first sync of 50,000 completions is whole, never cached, and under 750 KB", async () => {
  const data = benchFamily("large", { today: TODAY });
  await backend.addFamily(data);
  const token = await backend.openSession({
    familyId: data.family.id,
    memberId: data.family.organizerId,
  });
  const headers = { Authorization: `Bearer ${token}`, "Accept-Encoding": "gzip" };

  const phone = new BarePhone(backend, token);
  let wireBytes = 0;
  do {
    const response = await new Promise((resolve) =>
      get(`${server.url}/sync?since=${phone.cursor}`, { headers }, resolve),
    );
    expect(response.headers["cache-control"]).toBe("no-store");
    for await (const chunk of response) wireBytes += chunk.length;
  } while ((await phone.pullPage()).more);

  expect(phone.data).toEqual(filled(data));
  expect(wireBytes).toBeLessThan(750_000);
});

test("a database fault is a plain 500 for that family alone, and its log line quotes nothing", async () => {
  const ours = await seedFamily(backend);
  const { organizer } = ours;
  const { prisma } = server.context;
  await prisma.$executeRaw`ALTER TABLE family_records ADD CONSTRAINT fault CHECK (
    CASE WHEN body LIKE '%Private%' THEN body::integer > 0 ELSE true END)`;
  const change = asChange({ type: "family.rename", name: "Private name" });
  const neighbours = await Promise.all([1, 2, 3].map(() => seedFamily(backend)));
  for (const neighbour of neighbours) await neighbour.organizer.send();
  await organizer.send();
  // Started in one turn, so that they share a statement.
  const together = await Promise.allSettled(
    [...neighbours, ours].map(({ familyId, organizer: { cursor: since } }) => {
      const name = familyId === ours.familyId ? "Private name" : "Neighbours";
      const changes = [{ ...change, name }];
      return server.sync.push({ familyId, memberId: ORGANIZER }, { since, changes });
    }),
  );
  expect(together.map(({ status }) => status === "fulfilled")).toEqual([true, true, true, false]);
  const answer = await organizer.post([change]);
  await prisma.$executeRaw`ALTER TABLE family_records DROP CONSTRAINT fault`;

  expect(answer).toMatchObject({ status: 500, body: { error: { code: "internal" } } });
  const logged = logLines.join("");
  expect(logged).toContain('"route":"/sync"');
  expect(logged + JSON.stringify(answer)).not.toMatch(new RegExp(`Private|${organizer.token}`));

  expect((await organizer.pull()).data.family.name).toBe("Made-up family");
  await organizer.send(change);
  expect(organizer.data.family.name).toBe("Private name");
});
