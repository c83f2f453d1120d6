import {
  goalDraft,
  LIMITS,
  shiftDay,
  stepDraft,
  stepsOf,
  weekReviewId,
  mondayOf,
} from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import * as z from "zod";
import { growthOf } from "../src/services/sync/commits";
import { realBackend } from "./support/backends";
import { DAY, launchWorld, outcomeOf } from "./support/households";
import { asChange, newTestId, seedFamily, tickOf, TODAY } from "./support/phones";

const NOON = Date.parse(`${TODAY}T12:00Z`);

let world, backend;
beforeAll(async () => {
  world = await launchWorld({ clock: () => NOON });
  backend = realBackend(world.server);
});
afterAll(() => world.server.close());
afterEach(() => void vi.restoreAllMocks());

let stamp = NOON;

/** Sends changes made just now, and gives "ok" or the refusal for each. */
async function outcomes(phone, ...drafts) {
  const { results } = await phone.send(
    ...drafts.map((draft) => asChange({ at: ++stamp, ...draft })),
  );
  return results.map(({ refusal }) =>
    refusal?.problem
      ? `${refusal.problem.field}: ${refusal.problem.code}`
      : (refusal?.code ?? "ok"),
  );
}

const newStep = (plan = {}) =>
  stepDraft(
    { stepId: newTestId(), goalId: GOAL },
    { title: "Dive" },
    { ownerId: KID, firstDay: TODAY, ...plan },
  );

/** Adds copies of one of a family's records, far sooner than changes would. */
function addCopies(family, table, ofId, count, fields = {}) {
  const records = { ...family.data[table] };
  for (let made = 0; made < count; made++) {
    const id = newTestId();
    records[id] = { ...records[ofId], ...fields, id };
  }
  family.data = { ...family.data, [table]: records };
}

describe("a value out of bounds", () => {
  test("a review of a week that began in 1999 is refused, and the family syncs on", async () => {
    const { organizer, teen } = await seedFamily(backend);
    const reviews = ["2000-01-01", "2000-01-03"].map((weekStart) => ({
      type: "review.write",
      weekStart,
      text: "Long ago",
    }));
    expect(await outcomes(organizer, ...reviews)).toEqual(["weekStart: badDate", "ok"]);
    expect(Object.values((await teen.pull()).data.reviews)).toMatchObject([
      { weekStart: "2000-01-03" },
    ]);
  });

  test("a name of 200 KB of accents is refused before it is normalised", async () => {
    const name = `a${"\u0301\u0323".repeat(50_000)}`;
    const body = { familyName: name, displayName: name };
    const [newcomer, { organizer }] = [await world.newcomer(), await seedFamily(backend)];
    const normalize = vi.spyOn(String.prototype, "normalize");

    expect(outcomeOf(await world.nobody.call("POST /family", body))).toBe("401 signed_out");
    expect(outcomeOf(await world.nobody.call("POST /auth/local-token", { name }))).toBe(
      "413 too_large",
    );
    expect((await newcomer.call("POST /family", body)).body.error).toEqual({
      code: "bad_request",
      message: "familyName: tooLong (at most 60)",
    });
    expect(await outcomes(organizer, { type: "family.rename", name })).toEqual(["name: tooLong"]);
    expect(normalize.mock.contexts.filter((text) => text.length > 10_000)).toEqual([]);
  });

  test.each([1, 0])("490,000 weekdays of %i are refused", async (weekday) => {
    const { organizer, kidStep } = await seedFamily(backend);
    const plan = { recurrence: "weekly", weekdays: Array(490_000).fill(weekday) };
    const cause = "plan.weekdays: tooMany";
    expect(await outcomes(organizer, newStep(plan))).toEqual([cause]);
    expect(
      await outcomes(organizer, { type: "step.edit", stepId: kidStep, fields: {}, plan }),
    ).toEqual([cause]);
  });

  test("300,000 changes are refused by their number", async () => {
    const { organizer } = await seedFamily(backend);
    const changes = [...Array(300).fill({ id: "" }), ...Array(300_000).fill({})];
    expect((await organizer.post(changes)).body.error.message).toBe(
      "changes: tooMany (at most 200)",
    );
  });

  test("invented unticks are refused in bulk, and a few allow no cheer", async () => {
    const { teen, guardian, kidStep: stepId } = await seedFamily(backend);
    const untickOf = (length) => ({
      type: "tick.unset",
      stepId,
      seen: Array.from({ length }, (_, n) => ({
        date: TODAY,
        tag: `${10_000 + n}`,
        memberId: KID,
      })),
    });
    const cheer = { type: "cheer.send", stepId, date: TODAY, toId: KID, emoji: "👏" };
    expect(await outcomes(teen, untickOf(5000), untickOf(100))).toEqual([
      "seen: tooMany",
      "seen: tooMany",
    ]);
    expect(teen.data.history).toBeUndefined();
    expect(await outcomes(teen, untickOf(1), cheer)).toEqual(["ok", "notTicked"]);
    expect(await outcomes(guardian, cheer)).toEqual(["notTicked"]);
  });

  test("no route takes a text or a list of any length", () => {
    const isEndless = ({ type, maxLength, maxItems, pattern = "*", ...shape }) =>
      type === "array"
        ? !maxItems
        : type === "string" &&
          !maxLength &&
          !shape.enum &&
          !shape.const &&
          shape.format !== "date" &&
          /[*+]/.test(pattern);
    const endlessIn = (shape, path) =>
      Object.entries(shape).flatMap(([key, part]) => {
        if (typeof part !== "object" || part === null) return [];
        return isEndless(part) ? `${path} ${key}` : endlessIn(part, `${path} ${key}`);
      });
    const inputs = world.server.routes.flatMap(({ path, query, body }) =>
      [query, body].filter(Boolean).map((shape) => [z.toJSONSchema(shape, { io: "input" }), path]),
    );
    expect(inputs.length).toBeGreaterThan(10);
    expect(inputs.flatMap(([shape, path]) => endlessIn(shape, path))).toEqual([]);
  });
});

describe("a change's day", () => {
  test.each([365, -365])("is held to its stamp when it is %i days off", async (days) => {
    const lastWeek = shiftDay(TODAY, -7);
    const { organizer, kidStep } = await seedFamily(backend, (family) => {
      const stepId = family.addStep("Kick", { firstDay: shiftDay(TODAY, -30), targetCount: 10 });
      family.do(
        { type: "step.edit", stepId, fields: {}, plan: { targetCount: 11 } },
        { day: lastWeek },
      );
    });
    const day = shiftDay(TODAY, days);
    await outcomes(
      organizer,
      { type: "step.delete", stepId: kidStep, deleted: true, day },
      { type: "step.edit", stepId: idOf("Kick"), fields: {}, plan: { targetCount: 12 }, day },
    );
    const { [kidStep]: deleted, [idOf("Kick")]: edited } = organizer.data.steps;
    expect(deleted.deletedOn).toBe(TODAY);
    expect(edited.plans.map(({ from, plan }) => [from, plan.targetCount])).toEqual([
      [shiftDay(TODAY, -30), 10],
      [lastWeek, 11],
      [TODAY, 12],
    ]);
  });

  test.each([
    ["is the server's when the phone's clock is a year ahead", 365, 0],
    ["is the server's when the phone's clock is a year behind", -365, 0],
    ["stays when the change waited a week in a queue", -7, -7],
  ])("%s", async (_name, daysOff, daysKept) => {
    const { organizer, kidStep: stepId } = await seedFamily(backend, ({ data }) => {
      data.steps[idOf("Float")].createdAt = NOON - 30 * DAY;
    });
    const made = { at: NOON + daysOff * DAY, day: shiftDay(TODAY, daysOff) };
    await outcomes(organizer, { type: "step.delete", stepId, deleted: true, ...made });
    expect(organizer.data.steps[stepId].deletedOn).toBe(shiftDay(TODAY, daysKept));
  });
});

test("firstBy brings back another's missing review, but never replaces their words", async () => {
  const { organizer, guardian, teen } = await seedFamily(backend);
  const [thisWeek, lastWeek] = [mondayOf(TODAY), shiftDay(mondayOf(TODAY), -7)];
  await outcomes(organizer, { type: "review.write", weekStart: thisWeek, text: "Mine" });
  const offered = (weekStart) => ({
    type: "review.write",
    weekStart,
    text: "Theirs",
    firstBy: ORGANIZER,
  });
  expect(await outcomes(teen, offered(lastWeek))).toEqual(["adultsOnly"]);
  expect(await outcomes(guardian, offered(thisWeek), offered(lastWeek))).toEqual([
    "notYourWords",
    "ok",
  ]);
  expect((await organizer.pull()).data.reviews).toMatchObject({
    [weekReviewId(thisWeek, ORGANIZER)]: { text: "Mine" },
    [weekReviewId(lastWeek, ORGANIZER)]: { text: "Theirs" },
  });
});

describe("a family's limits", () => {
  test("200 steps: after deleting one and adding one, the first cannot be restored", async () => {
    const {
      organizer,
      familyId,
      kidStep: stepId,
    } = await seedFamily(backend, (family) =>
      addCopies(family, "steps", idOf("Float"), LIMITS.stepsPerGoal - 2),
    );
    const deleting = (deleted) => ({ type: "step.delete", stepId, deleted });
    expect(
      await outcomes(organizer, newStep(), deleting(true), newStep(), deleting(false)),
    ).toEqual([...["tooManyStepsInGoal", "ok", "ok", "tooManyStepsInGoal"]]);
    expect(stepsOf(await backend.readFamily(familyId), GOAL)).toHaveLength(LIMITS.stepsPerGoal);
  });

  test("deleted goals and steps take no place in the counts", async () => {
    const { organizer } = await seedFamily(backend, (family) => {
      addCopies(family, "goals", GOAL, LIMITS.goals, { deletedOn: TODAY });
      addCopies(family, "steps", idOf("Float"), LIMITS.steps, { deletedOn: TODAY });
    });
    const goal = goalDraft(newTestId(), { title: "Read", childId: KID });
    expect(await outcomes(organizer, goal, newStep())).toEqual(["ok", "ok"]);
  });

  test("deleted records count in the size, and a full family can still take things away", async () => {
    const { organizer, kidStep, teenStep } = await world.household((family) => {
      family.do({
        type: "tick.set",
        stepId: idOf("Float"),
        date: TODAY,
        memberId: KID,
        tag: "first",
      });
      const lostNotes = Array(10).fill({ authorId: null, text: "n".repeat(2000), at: 0 });
      addCopies(family, "goals", GOAL, 1200, { deletedOn: TODAY, childId: TEEN, lostNotes });
      // One more takes up exactly the room that is left.
      const last = { authorId: null, text: "", at: 0 };
      addCopies(family, "goals", GOAL, 1, { deletedOn: TODAY, childId: TEEN, lostNotes: [last] });
      last.text = "n".repeat(LIMITS.familyBytes - growthOf({}, family.data));
    });
    const untick = (tag) => ({ type: "tick.unset", stepId: kidStep, seen: [{ date: TODAY, tag }] });

    for (const draft of [
      tickOf(kidStep, 1),
      newStep(),
      untick("never"),
      { type: "member.purge", memberId: newTestId(), firstBy: ORGANIZER },
    ]) {
      expect(await organizer.change(draft), draft.type).toBe("familyTooLarge");
    }
    for (const draft of [
      { type: "step.delete", stepId: teenStep, deleted: true },
      untick("first"),
      { type: "pin.ask", requestId: newTestId() },
      { type: "member.remove", memberId: GUARDIAN },
      { type: "member.purge", memberId: GUARDIAN },
      // The teen's goals were what filled it, so now there is room again.
      { type: "member.purge", memberId: TEEN },
      tickOf(kidStep, 1),
    ]) {
      expect(await organizer.change(draft), draft.type).toBe("ok");
    }
  });

  test("the server itself stores no record that a phone would refuse", async () => {
    const { familyId, data } = await seedFamily(backend);
    const patch = { goals: { [GOAL]: { ...data.goals[GOAL], targetDate: "1999-12-27" } } };
    const updated = world.server.context.families.update(familyId, async () => ({ patch }));
    await expect(updated).rejects.toThrow("goals: a phone could not read");
    expect(await backend.readFamily(familyId)).toEqual(data);
  });
});
