import { randomBytes } from "node:crypto";
import { GUARDIAN, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { expect } from "vitest";
import { createLogger } from "../../src/lib/logger";
import { localSession, seedFamily } from "../../src/services/accounts/seeding";
import { networkAccess } from "./backends";
import { launchTestServer } from "./harness";
import { asChange, newTestId, TODAY } from "./phones";

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const LOCAL_KEY = "a-local-key-for-tests";

export const newSecret = () => randomBytes(24).toString("hex");

/** "200", or the status and the error's code. */
export const outcomeOf = ({ status, body }) =>
  body.success ? `${status}` : `${status} ${body.error.code}`;

export function dataOf(reply) {
  expect(outcomeOf(reply)).toBe("200");
  return reply.body.data;
}

/** The real server with a clock that can be moved, a log that can be read, and people to call it. */
export async function launchWorld(options: Parameters<typeof launchTestServer>[0] = {}) {
  let offset = 0;
  const log: string[] = [];
  const server = await launchTestServer({
    clock: () => Date.now() + offset,
    logger: createLogger("info", { write: (line) => log.push(line) }),
    ...options,
    env: { LOCAL_SIGN_IN_KEY: LOCAL_KEY, ...options.env },
  });
  const network = networkAccess(server.url);
  const { prisma } = server.context;

  function personWith(token?: string, name = "") {
    const call = (route: string, body?: object, query?: object) => {
      const [method, path] = route.split(" ");
      return network.request({ method, path, token, body, query });
    };
    return {
      token,
      name,
      call,
      connect: () => network.connect(token),
      join: (code, more = {}) => call("POST /join", { code, deviceId: newTestId(), ...more }),
      /** Sends one change, and gives "ok", its refusal, or the request's failure. */
      async change(draft) {
        const reply = await call("POST /sync", { since: "", changes: [asChange(draft)] });
        if (!reply.body.success) return outcomeOf(reply);
        return reply.body.data.results[0].refusal?.code ?? "ok";
      },
    };
  }
  const nobody = personWith();

  async function tableRows(): Promise<Record<string, string[]>> {
    const tables = await prisma.$queryRaw<{ name: string }[]>`
      SELECT table_name::text AS name FROM information_schema.tables
      WHERE table_schema = current_schema() AND table_name <> 'applied_migrations'`;
    const filled = {};
    for (const { name } of tables) {
      const rows = await prisma.$queryRawUnsafe<{ row: string }[]>(
        `SELECT t::text AS row FROM "${name}" t`,
      );
      if (rows.length > 0) filled[name] = rows.map(({ row }) => row);
    }
    return filled;
  }

  return {
    server,
    log,
    nobody,
    personWith,
    tableRows,
    advance: (ms: number) => void (offset += ms),

    async localProof(name: string) {
      const secret = newSecret();
      const reply = await nobody.call("POST /auth/local-token", { key: LOCAL_KEY, name, secret });
      return { provider: "local", secret, ...dataOf(reply) };
    },

    /** Signed in, and in no family unless the name already has one. */
    async newcomer(name = newTestId()) {
      return personWith((await localSession(server.context, name)).token, name);
    },

    /** A made-up family of four, with three sign-ins and a step each for the kid and the teen. */
    async household(prepare = (_family: TestFamily) => {}) {
      const family = new TestFamily(TODAY);
      const kidStep = family.addStep("Float");
      const teenStep = family.addStep("Lifeguard", { ownerId: TEEN });
      prepare(family);
      const familyId = newTestId();
      const data = { ...family.data, family: { ...family.data.family, id: familyId } };
      const signInName = (displayName) => `${displayName.slice(0, 12)} ${familyId}`;
      const tokens = await seedFamily(server.context, data, signInName);
      const [organizer, guardian, teen] = [ORGANIZER, GUARDIAN, TEEN].map((id) =>
        personWith(tokens[id], signInName(data.members[id].displayName)),
      );
      const read = () => server.context.families.read(familyId);
      return { familyId, data, tokens, kidStep, teenStep, organizer, guardian, teen, read };
    },
  };
}

export type World = Awaited<ReturnType<typeof launchWorld>>;

/** Resolves to the reason that the server gives just before it closes the socket. */
export const closingOf = (socket): Promise<string> =>
  new Promise((resolve) =>
    socket.once("session:closed", ({ code }) => socket.once("disconnect", () => resolve(code))),
  );
