import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { LIMITS } from "@family-trail/core";
import { GUARDIAN, ORGANIZER } from "@family-trail/core/testing";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { hashToken } from "../src/services/accounts/sessions";
import { realBackend } from "./support/backends";
import { TEST_DATABASE_URL } from "./support/databases";
import { launchWorld, outcomeOf } from "./support/households";
import { asChange, eventually, seedFamily, tickOf } from "./support/phones";

let world, backend;
beforeAll(async () => {
  world = await launchWorld();
  backend = realBackend(world.server);
});
afterAll(() => world.server.close());
afterEach(() => void vi.restoreAllMocks());

/** A request whose headers are sent, and whose body is still to come. */
function beginRequest(method, path, token, length) {
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": "application/json",
    "Content-Length": length,
  };
  const begun = request(world.server.url + path, { method, headers });
  begun.flushHeaders();
  return begun;
}

test("none is done for a stranger: the refusal comes before the body", async () => {
  for (const { method, path } of world.server.routes.filter((route) => route.needsSession)) {
    const begun = beginRequest(method, path, "never-issued", LIMITS.requestBytes);
    const [response] = await once(begun, "response");
    expect((await json(response)).error.code, path).toBe("signed_out");
    begun.destroy();
  }
});

const countedRequests = async () =>
  (await world.server.context.prisma.rateWindow.aggregate({ _sum: { hits: true } }))._sum.hits;

test.each([
  ["made", false],
  ["owed", true],
])(
  "a member who is removed while their body is on its way gets nothing, with the check %s",
  async (_when, isOwed) => {
    const { organizer, guardian, kidStep, phoneOf } = await seedFamily(backend);
    const body = JSON.stringify({ since: "", changes: [tickOf(kidStep)] });
    const { token } = isOwed ? guardian : await phoneOf(GUARDIAN);
    const before = await countedRequests();
    const begun = beginRequest("POST", "/sync", token, body.length);
    await eventually(async () =>
      expect(await countedRequests()).toBe(isOwed ? before : before + 1),
    );

    await organizer.send(asChange({ type: "member.remove", memberId: GUARDIAN }));
    const [response] = await once(begun.end(body), "response");
    expect((await json(response)).error.code).toBe("member_removed");
    expect((await organizer.pull()).ticksOf(kidStep)).toEqual([]);
  },
);

test("each push is counted once, whether its commit takes the check along or not", async () => {
  const { organizer, guardian, kidStep } = await seedFamily(backend);
  const before = await countedRequests();
  const tick = tickOf(kidStep);
  await organizer.send();
  await organizer.send(tick);
  await organizer.send(tick);
  await organizer.send(asChange({ type: "family.rename", name: "" }));
  await guardian.send(tickOf(kidStep, 1));
  expect(await countedRequests()).toBe(before + 5);
});

test.each([
  ["a tick", (phone, stepId) => phone.post([tickOf(stepId)])],
  ["no change", (phone) => phone.post([])],
  ["a refused change", (phone) => phone.post([{ id: "bad" }])],
  ["an old cursor", (phone, stepId) => phone.post([tickOf(stepId)], "")],
])("a session that ended without this process's knowledge cannot push %s", async (_what, post) => {
  const { organizer, guardian, kidStep } = await seedFamily(backend);
  await guardian.send();
  await world.server.context.prisma.session.delete({ where: { id: hashToken(guardian.token) } });
  expect(outcomeOf(await post(guardian, kidStep))).toBe("401 signed_out");
  expect((await organizer.pull()).ticksOf(kidStep)).toEqual([]);
});

test("bodies too malformed to reach an owed check never go uncounted twice in a row", async () => {
  const { guardian } = await seedFamily(backend);
  const before = await countedRequests();
  for (let sent = 0; sent < 4; sent++) expect((await guardian.post("no list")).status).toBe(400);
  expect(await countedRequests()).toBe(before + 2);
});

test("a batch that takes too long is refused whole, and a smaller one goes through", async () => {
  const { organizer, kidStep } = await seedFamily(backend);
  const ticks = Array.from({ length: 100 }, (_, day) => tickOf(kidStep, day));
  let elapsed = performance.now();
  vi.spyOn(performance, "now").mockImplementation(() => (elapsed += 100));
  expect(outcomeOf(await organizer.post(ticks))).toBe("413 too_large");
  await organizer.send(...ticks.slice(0, 25));
  expect(organizer.ticksOf(kidStep)).toHaveLength(25);
});

test.runIf(TEST_DATABASE_URL)("a family that is locked holds up no other", async () => {
  const [locked, other] = [await seedFamily(backend), await seedFamily(backend)];
  for (const { organizer } of [locked, other]) await organizer.send();
  const tick = ({ familyId, organizer, kidStep }) =>
    world.server.sync.push(
      { familyId, memberId: ORGANIZER },
      { since: organizer.cursor, changes: [tickOf(kidStep)] },
    );

  let waiting;
  await world.server.context.prisma.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT FROM families WHERE id = ${locked.familyId} FOR UPDATE`;
    // Started in one turn, so that they share a statement.
    waiting = tick(locked);
    expect((await tick(other)).patch.history).toBeDefined();
  });
  expect((await waiting).patch.history).toBeDefined();
});
