import { forChildren, FORMAT, goalDraft } from "@family-trail/core";
import { GOAL, GUARDIAN, TEEN } from "@family-trail/core/testing";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { BACKENDS, failure, rename } from "./support/contract";
import {
  asChange,
  BarePhone,
  eventually,
  filled,
  newTestId,
  seedFamily,
  tickOf,
} from "./support/phones";

describe.each(Object.keys(BACKENDS))("%s", (name) => {
  let backend;
  beforeAll(async () => {
    backend = await BACKENDS[name]();
  });
  afterAll(() => backend.close?.());

  test("gives a teen no notes of a goal in any answer or event, and an adult all", async () => {
    const { organizer, guardian, teen, teenStep, phoneOf } = await seedFamily(backend, (family) =>
      family.do({ type: "goal.edit", goalId: GOAL, fields: { notes: "Secret 1" } }),
    );
    const [teenHeard, adultHeard] = [await teen.listen(), await guardian.listen()];
    const received = [teen.data, teenHeard];
    const drafts = [
      goalDraft(newTestId(), { title: "Drive", childId: TEEN, notes: "Secret 2" }),
      // It had not seen the first notes, so the goal keeps those as a lost text.
      { type: "goal.edit", goalId: GOAL, fields: { notes: "Secret 3" }, replaces: null },
      { type: "goal.pause", goalId: GOAL, through: null },
      { type: "treat.set", goalId: GOAL, place: "end", treat: { title: "Lake", picture: "🏊" } },
    ];
    for (const [index, draft] of drafts.entries()) {
      await organizer.send(asChange(draft), rename(`Mixed ${index}`));
      received.push(await teen.get(), await teen.post([tickOf(teenStep, index, TEEN)]));
      await teen.pull();
    }
    const dismiss = { type: "text.dismiss", about: { goalId: GOAL }, writtenAt: 0 };
    received.push(await teen.post([asChange(dismiss)]), await teen.post([], "1.abcdef"));
    received.push(await teen.get("1.abcdef"), await (await phoneOf(TEEN)).get());

    await eventually(() => expect([teenHeard.length, adultHeard.length]).toEqual([8, 8]));
    expect(JSON.stringify(received)).not.toContain("Secret");
    expect(teenHeard.map(({ patch }) => patch)).toEqual(
      adultHeard.map(({ patch }) => forChildren(patch)),
    );
    for (const held of [adultHeard, (await guardian.pull()).data]) {
      expect(new Set(JSON.stringify(held).match(/Secret \d/g)).size).toBe(3);
    }
  });

  describe("sessions", () => {
    test("are needed for pulling, pushing and listening", async () => {
      const stranger = new BarePhone(backend, "never-issued");
      expect(await stranger.get()).toEqual(failure(401, "signed_out"));
      expect(await stranger.post([])).toEqual(failure(401, "signed_out"));
      await expect(stranger.listen()).rejects.toMatchObject({ status: 401, code: "signed_out" });
    });

    test("stop working the moment that they end, however warm the caches", async () => {
      const { organizer, guardian, kidStep } = await seedFamily(backend);
      const heard = await guardian.listen();
      await guardian.send(tickOf(kidStep));
      await backend.endSession(guardian.token);

      expect(await guardian.post([tickOf(kidStep, 1)])).toEqual(failure(401, "signed_out"));
      expect((await organizer.pull()).ticksOf(kidStep)).toHaveLength(1);
      await eventually(() => expect(heard.at(-1).name).toBe("disconnect"));
      expect(heard.at(-2)).toEqual({ name: "session:closed", code: "signed_out" });
    });

    test.each(["member.remove", "member.purge"])(
      "end with the explicit word on %s",
      async (type) => {
        const { organizer, guardian, teen } = await seedFamily(backend);
        const heard = await guardian.listen();
        await organizer.send(asChange({ type, memberId: GUARDIAN }));

        await eventually(() =>
          expect(heard).toEqual([
            { name: "session:closed", code: "member_removed" },
            { name: "disconnect", reason: "io server disconnect" },
          ]),
        );
        expect(await guardian.post([rename("Still here")])).toEqual(failure(410, "member_removed"));
        expect((await teen.pull()).data).toEqual(filled(organizer.data));
      },
    );
  });

  describe("formats", () => {
    test.each([
      [FORMAT - 1, 426, "update_required"],
      [FORMAT + 1, 409, "server_outdated"],
      ["two", 400, "bad_request"],
    ])("a phone that names %j gets %i %s, and changes nothing", async (format, status, code) => {
      const { organizer, kidStep } = await seedFamily(backend);
      const request = { path: "/sync", token: organizer.token, format };
      const body = { since: organizer.cursor, changes: [tickOf(kidStep)] };
      expect(await backend.request({ ...request, method: "GET" })).toEqual(failure(status, code));
      expect(await backend.request({ ...request, method: "POST", body })).toEqual(
        failure(status, code),
      );
      await expect(backend.connect(organizer.token, format)).rejects.toMatchObject({
        status,
        code,
      });
      expect((await organizer.pull()).ticksOf(kidStep)).toEqual([]);
    });

    test.each([FORMAT, undefined])("a phone that names %j is told ours", async (format) => {
      const { organizer, teen, kidStep } = await seedFamily(backend);
      const heard = await teen.listen(format);
      const request = { path: "/sync", token: organizer.token, format };
      const body = { since: organizer.cursor, changes: [tickOf(kidStep)] };
      for (const call of [{ method: "GET" }, { method: "POST", body }]) {
        expect((await backend.request({ ...request, ...call })).body.data.format).toBe(FORMAT);
      }
      await eventually(() => expect(heard).toMatchObject([{ format: FORMAT }]));
    });
  });
});
