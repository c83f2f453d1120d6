import {
  type Category,
  type ChangeDraft,
  goalDraft,
  shiftDay,
  stepDraft,
} from "@family-trail/core";
import { GUARDIAN, idOf, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, TODAY } from "./support";

interface MadeUpTrail {
  title: string;
  stones: number;
  done: number;
  category?: Category | null;
  childId?: string;
}

const practiceOf = (childId: string) => [
  { title: "Practise together", picture: "🎯", ownerId: childId },
  { title: "Weekly lesson", picture: "🎒", ownerId: childId },
  { title: "Get things ready", picture: "🧺", ownerId: ORGANIZER },
];
const MILESTONES = [
  { title: "First try without help", picture: "🌟" },
  { title: "Show the family", picture: "🏅" },
];

/** Gives a child a made-up goal of an exact length, part of it walked and some of that cheered. */
export function addTrail(
  family: TestFamily,
  { title, stones, done, category = null, childId = KID }: MadeUpTrail,
) {
  const number = Object.keys(family.data.goals).length;
  // The id seeds the scenery, so each group gets a path of its own.
  const goalId = idOf(`t${number}${category ?? "scratch"}`);
  const firstDay = shiftDay(TODAY, -Math.ceil(stones / 3) - 1);
  family.do(goalDraft(goalId, { title, childId, category }));

  const practice = practiceOf(childId);
  const milestones = MILESTONES.slice(0, stones >= 10 ? 2 : stones >= 5 ? 1 : 0);
  const repeats = stones - milestones.length;
  const stepId = (step: number) => idOf(`trail${number}x${step}x`);
  practice.slice(0, repeats).forEach(({ ownerId, ...fields }, step) => {
    const plan = { ownerId, firstDay, targetCount: Math.ceil((repeats - step) / 3) };
    family.do(
      stepDraft({ stepId: stepId(step), goalId }, fields, { ...plan, recurrence: "daily" }),
    );
  });
  const order = Array.from({ length: repeats }, (_, n) => ({
    step: n % 3,
    day: Math.floor(n / 3),
  }));
  milestones.forEach((fields, n) => {
    const plan = { ownerId: childId, firstDay, recurrence: "once" } as const;
    family.do(stepDraft({ stepId: stepId(3 + n), goalId }, { ...fields, milestone: true }, plan));
    const at = n === milestones.length - 1 ? stones - 1 : Math.floor(stones * 0.4);
    order.splice(at, 0, { step: 3 + n, day: Math.floor(at / 3) });
  });

  const ticks = order.map(({ step, day }) => ({
    type: "tick.set" as const,
    stepId: stepId(step),
    date: shiftDay(firstDay, day),
    memberId: practice[step]?.ownerId ?? childId,
  }));
  ticks.slice(0, done).forEach((tick, n) => {
    family.do(tick);
    const cheer: ChangeDraft = {
      type: "cheer.send",
      stepId: tick.stepId,
      date: tick.date,
      toId: tick.memberId,
      emoji: "👏",
    };
    if (n % 4 === 1) family.do(cheer, { by: GUARDIAN });
  });
  return { goalId, ticksAhead: ticks.slice(done) };
}

/** A made-up family without the empty goal that it starts with. */
export function familyWithoutGoals(): TestFamily {
  const family = new TestFamily(TODAY);
  family.data = { ...family.data, goals: {} };
  return family;
}

export async function openGoal(page: Page, title: string) {
  await page.getByRole("tab", { name: "Goals" }).click();
  await page
    .getByRole("button", { name: new RegExp(`^${title},`) })
    .last()
    .click();
  await expect(page.getByTestId("scene").first()).toBeVisible();
}

export const detail = (page: Page) => page.getByTestId("goal-detail");
export const stone = (page: Page, place: number) =>
  page.getByRole("button", { name: new RegExp(`^Stone ${place}:`) });

export async function expectWalkerOn(page: Page, place: number) {
  await expect(async () => {
    const walker = (await detail(page).getByTestId("walker").boundingBox())!;
    const under = (await stone(page, place).boundingBox())!;
    expect(Math.abs(walker.x + walker.width / 2 - under.x - under.width / 2)).toBeLessThan(1.5);
    expect(Math.abs(walker.y + walker.height - under.y)).toBeLessThan(under.height / 3);
  }).toPass({ timeout: 15_000 });
  await expect(stone(page, place)).toBeInViewport();
}
