import { describe, expect, it } from "vitest";
import {
  CATEGORIES,
  dayList,
  daysFrom,
  goalProgress,
  laterList,
  currentPlan,
  shiftDay,
  stepsOf,
  tickDraft,
} from "../src";
import { weekLoad } from "../src/planning";
import {
  AGE_GROUPS,
  allTemplates,
  copyTemplate,
  outlineOfTemplate,
  searchTemplates,
  suggestedChild,
  templatesIn,
} from "../src/templates";
import { templateSchema } from "../src/templates/template";
import { GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./support";

const templates = allTemplates();
const named = (id: string) => templates.find((template) => template.id === id)!;

function save(template, today = "2027-03-01", steps = {}) {
  const family = new TestFamily(today);
  let made = 0;
  const casting = { childId: KID, adultId: ORGANIZER, steps };
  const { goalId, drafts } = copyTemplate(template, casting, today, () => idOf(`new${made++}x`));
  for (const draft of drafts) family.do(draft);
  return { family, goalId, steps: stepsOf(family.data, goalId) };
}

describe("the ready-made goals", () => {
  it("fit their schema just as they are written", () => {
    expect(templates.map((template) => templateSchema.parse(template))).toEqual(templates);
  });

  it("are 29, each filed under its own one of the nine groups", () => {
    expect(new Set(templates.map((template) => template.id)).size).toBe(29);
    expect(templates).toHaveLength(29);
    for (const category of CATEGORIES) {
      expect(new Set(templatesIn(category).map((t) => t.category))).toEqual(new Set([category]));
    }
  });

  it("offer at least four goals at every age from 3 to 17", () => {
    for (let age = 3; age <= 17; age++) {
      const suitable = templates.filter(({ ages }) => ages.from <= age && age <= ages.to);
      expect(suitable.length, `age ${age}`).toBeGreaterThanOrEqual(4);
    }
  });

  it("share no step title and no pattern of steps", () => {
    const titles = templates.flatMap(({ steps }) => steps.map((step) => step.title));
    expect(new Set(titles).size).toBe(titles.length);
    const patterns = templates.map(({ steps }) =>
      steps.map((step) => [step.ownerKind, step.recurrence, step.milestone]).join(),
    );
    expect(new Set(patterns).size).toBeGreaterThan(20);
    const plans = templates.map(({ steps }) => steps.map((s) => s.weekdays.join("")).join());
    expect(new Set(plans).size).toBe(29);
  });

  it("spread their weekly steps over the week", () => {
    const days = templates.flatMap(({ steps }) => steps.flatMap((step) => step.weekdays));
    for (let weekday = 1; weekday <= 7; weekday++) {
      const share = days.filter((day) => day === weekday).length / days.length;
      expect(share).toBeGreaterThan(0.1);
      expect(share).toBeLessThan(0.2);
    }
  });

  it("name an adult in every child's step near water, traffic, knives or heat", () => {
    const risky =
      /\b(bath|float|jump|swim|face in|kerb|cross,? five|cars\b.*away|chop|cook (dinner|one))/i;
    const steps = templates
      .flatMap((template) => template.steps)
      .filter((step) => step.ownerKind === "child" && risky.test(step.title));
    expect(steps.length).toBeGreaterThan(8);
    for (const { title } of steps) expect(title).toMatch(/grown-up|adult|teacher|lesson/);
  });

  it("suggest a child of the right age", () => {
    const { data } = new TestFamily();
    expect(suggestedChild(data, named("get-dressed"))?.id).toBe(KID);
    expect(suggestedChild(data, named("first-budget"))?.id).toBe(TEEN);
  });
});

describe.each(templates)("$title", (template) => {
  it("has five to ten steps: preparation, practice and milestones, for child and adult", () => {
    const { steps } = template;
    expect(steps.length).toBeGreaterThanOrEqual(5);
    expect(steps.length).toBeLessThanOrEqual(10);
    expect(new Set(steps.map((step) => step.ownerKind)).size).toBe(2);
    expect(steps.filter((step) => step.recurrence !== "once").length).toBeGreaterThan(1);
    expect(steps.filter((step) => step.milestone).length).toBeGreaterThan(1);
    for (const { picture } of [template, ...steps]) {
      expect(picture).toMatch(/^(\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F)$/u);
      // Emoji from this block, opened in 2019, show as boxes on older phones.
      // The toothbrush is newer, but no older picture tells a child to brush.
      if (picture !== "🪥") expect(picture.codePointAt(0)).toBeLessThan(0x1fa70);
    }
  });

  it("puts a step on a list today on any weekday, and dates all but its milestones", () => {
    for (const today of daysFrom("2027-03-01", "2027-03-07")) {
      const { family, steps } = save(template, today);
      expect(dayList(family.data, today)).not.toEqual([]);
      const undated = laterList(family.data, today).filter((row) => row.date === null);
      expect(undated.map((row) => row.stepId)).toEqual(
        steps.filter((step) => step.milestone).map((step) => step.id),
      );
    }
  });

  it("is finished within twelve weeks and a half by doing what the lists say", () => {
    const { family, goalId, steps } = save(template);
    for (const day of daysFrom(family.today, shiftDay(family.today, 87))) {
      family.today = day;
      for (const row of dayList(family.data, day)) family.do(tickDraft(row, day));
    }
    for (const step of steps.filter(({ milestone }) => milestone)) {
      family.tick(step.id, family.today, currentPlan(step).ownerId);
    }
    expect(goalProgress(family.data, goalId).percent).toBe(100);
  });
});

describe("a saved copy", () => {
  it("keeps the order, and gives each step to the child, the adult or whoever was picked", () => {
    const template = named("learn-to-swim");
    const { steps } = save(template, "2027-03-01", {
      1: { edit: { fields: {}, plan: { ownerId: GUARDIAN } } },
    });
    expect(steps.map((step) => step.title)).toEqual(template.steps.map((step) => step.title));
    expect(steps.slice(0, 3).map((s) => currentPlan(s).ownerId)).toEqual([
      ORGANIZER,
      GUARDIAN,
      KID,
    ]);
  });

  it("counts dates from the day it is saved, across a month's end", () => {
    const { steps } = save(named("grow-something"), "2027-02-27");
    expect(steps.slice(0, 3).map((step) => [step.dueDate, currentPlan(step).firstDay])).toEqual([
      ["2027-02-27", "2027-02-27"],
      ["2027-03-01", "2027-03-01"],
      [null, "2027-03-02"],
    ]);
  });

  it("leaves steps out, and starts with a stone for each that is done already", () => {
    const template = named("ride-a-bike");
    const choices = { 0: { done: true }, 2: { leftOut: true }, 4: { done: true } };
    const { family, goalId, steps } = save(template, "2027-03-01", choices);
    expect(steps.map(({ title }) => title)).toEqual(
      template.steps.map(({ title }) => title).toSpliced(2, 1),
    );
    expect(goalProgress(family.data, goalId)).toMatchObject({ done: 2, total: 21 });
    expect(dayList(family.data, "2027-03-01")).toEqual([]);
  });

  it("can be changed without changing the original", () => {
    const before = structuredClone(named("learn-to-swim"));
    const { family, steps } = save(named("learn-to-swim"));
    const plan = { ...currentPlan(steps[2]), weekdays: [6] };
    family.do({ type: "step.edit", stepId: steps[2].id, fields: { title: "Splash" }, plan });
    expect(family.data.steps[steps[2].id].title).toBe("Splash");
    expect(named("learn-to-swim")).toEqual(before);
  });
});

describe("what a goal adds to a child's busiest day", () => {
  function load(steps = {}) {
    const family = new TestFamily();
    family.addStep("Teeth");
    family.addStep("Choir", { recurrence: "weekly", weekdays: [4] });
    for (const title of ["Run", "Cook", "Shop"]) {
      family.addStep(title, { ownerId: TEEN, recurrence: "weekly", weekdays: [1] });
    }
    const choices = { childId: KID, adultId: ORGANIZER, steps };
    return weekLoad(
      family.data,
      outlineOfTemplate(named("ride-a-bike"), choices, family.today),
      family.today,
    );
  }

  it("counts only that child's rows", () => {
    const { busiest, week } = load();
    expect(busiest).toEqual({ weekday: 4, planned: 2, added: 1 });
    expect(week.map(({ added }) => added)).toEqual([0, 1, 0, 1, 0, 1, 1]);
  });

  it.each([{ leftOut: true }, { edit: { fields: {}, plan: { ownerId: TEEN } } }])(
    "follows the choice %j",
    (choice) => {
      expect(load({ 1: choice, 2: { leftOut: true } }).busiest).toEqual({
        weekday: 4,
        planned: 2,
        added: 0,
      });
    },
  );
});

describe("search", () => {
  const found = (text: string, ages = null) =>
    searchTemplates({ text, ages, groupName: (category) => category }).map(({ id }) => id);

  it.each([
    ["  SWIMMING ", ["learn-to-swim"]],
    ["bicyc", ["ride-a-bike"]],
    ["shoes", ["tie-shoelaces"]],
    ["books", ["first-books"]],
    ["dressing", ["get-dressed"]],
    ["money", ["coins-and-change", "save-for-something", "first-budget"]],
    ["pocket money", ["save-for-something"]],
    ["cafe", ["new-language"]],
    ["🚲", ["ride-a-bike"]],
    ["swim.* (", []],
  ])("finds for %j: %j", (text, ids) => {
    expect(found(text)).toEqual(ids);
  });

  it("finds all 29 without words, and narrows by age", () => {
    expect(found(" ")).toHaveLength(29);
    expect(found("money", AGE_GROUPS[0])).toEqual(["coins-and-change"]);
    expect(found("money", AGE_GROUPS.at(-1))).toEqual(["first-budget"]);
  });
});
