import { randomBytes } from "node:crypto";
import {
  applyPatch,
  FAMILY_EVENTS,
  logOf,
  shiftDay,
  syncAnswerSchema,
  pullAnswerSchema,
} from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { expect, onTestFinished, vi } from "vitest";

/** The real date, since the server holds a change's day to its clock. */
export const TODAY = new Date().toISOString().slice(0, 10);
export const newTestId = () => randomBytes(8).toString("hex");
export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });

export const asChange = (draft) => ({ id: newTestId(), at: Date.now(), day: TODAY, ...draft });

/** The kid's tick of a step, `daysAgo` days back. */
export const tickOf = (stepId, daysAgo = 0, memberId = KID) =>
  asChange({ type: "tick.set", stepId, date: shiftDay(TODAY, -daysAgo), memberId });

/** The least that a phone does: it keeps a cursor and takes in what the server answers. */
export class BarePhone {
  cursor = "";
  data = {};
  pushes = [];

  constructor(
    public backend,
    readonly token,
  ) {}

  get(since = this.cursor) {
    return this.backend.request({
      method: "GET",
      path: "/sync",
      token: this.token,
      query: { since },
    });
  }

  post(changes, since = this.cursor) {
    const body = { since, changes };
    return this.backend.request({ method: "POST", path: "/sync", token: this.token, body });
  }

  async pullPage() {
    return this.take(pullAnswerSchema, await this.get());
  }

  async pull() {
    while ((await this.pullPage()).more);
    return this;
  }

  async send(...changes) {
    return this.take(syncAnswerSchema, await this.post(changes));
  }

  /** Connects, and gives the list that each later event is added to as `{ name, ...payload }`. */
  async listen(format?: number) {
    const socket = await this.backend.connect(this.token, format);
    onTestFinished(() => void socket.disconnect());
    const heard = [];
    for (const name of [...FAMILY_EVENTS, "session:closed"]) {
      socket.on(name, (payload) => heard.push({ name, ...payload }));
    }
    socket.on("disconnect", (reason) => heard.push({ name: "disconnect", reason }));
    return heard;
  }

  ticksOf(stepId) {
    return logOf({ history: {}, ...this.data }, stepId).ticks();
  }

  private take(shape, { status, body }) {
    expect({ status, error: body.error }).toEqual({ status: 200 });
    const page = shape.parse(body.data);
    this.data = applyPatch(page.behind ? {} : this.data, page.patch);
    this.cursor = page.cursor;
    this.pushes.push(...page.pushes);
    return page;
  }
}

/** A made-up family with one step for the kid and one for the teen, and three phones in sync. */
export async function seedFamily(backend, prepare = (_family: TestFamily) => {}) {
  const family = new TestFamily(TODAY);
  const kidStep = family.addStep("Float");
  const teenStep = family.addStep("Lifeguard", { ownerId: TEEN });
  prepare(family);
  const familyId = newTestId();
  const data = { ...family.data, family: { ...family.data.family, id: familyId } };
  await backend.addFamily(data);

  const phoneOf = async (memberId) =>
    new BarePhone(backend, await backend.openSession({ familyId, memberId }));
  const [organizer, guardian, teen] = await Promise.all(
    [ORGANIZER, GUARDIAN, TEEN].map(async (memberId) => (await phoneOf(memberId)).pull()),
  );
  return { familyId, data, kidStep, teenStep, organizer, guardian, teen, phoneOf };
}

/** Family data without its empty tables and undefined fields, which a pull leaves out. */
export const filled = (data) =>
  Object.fromEntries(
    Object.entries(JSON.parse(JSON.stringify(data))).filter(
      ([, table]) => Object.keys(table).length > 0,
    ),
  );
