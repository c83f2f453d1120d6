import {
  daysFrom,
  dayList,
  goalDraft,
  MEMBER_COLORS,
  shiftDay,
  stepDraft,
} from "@family-trail/core";
import { GOAL, idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import type { Page } from "@playwright/test";
import { expect, TODAY } from "./support";
import { button } from "./support/accountSteps";

export const NOOR = idOf("noor");

export const TABLET = { width: 1024, height: 768 };

export const ON_BOARD = {
  childViewMemberId: KID,
  boardOpen: true,
  boardChildIds: [KID, TEEN, NOOR],
};

export const column = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await button(page, digit).click();
}

/** A headless browser has no voices. These record what each is asked to say. */
export async function giveVoices(page: Page, voices: { name: string; localService: boolean }[]) {
  await page.addInitScript((voices) => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () =>
      voices.map((v) => ({ ...v, voiceURI: v.name, lang: "en-GB" }));
    speechSynthesis.speak = ({ text, voice }) => window.spoken.push(`${voice.name}: ${text}`);
  }, voices);
  await page.reload();
  await expect(page.getByRole("checkbox").first()).toBeVisible();
}

const GOALS = [
  [
    KID,
    "Ready by myself",
    "independence",
    [
      ["Get dressed", "👕", "07:00"],
      ["Breakfast", "🥣", "07:15"],
      ["Make my bed", "🛏️", "07:40"],
      ["Lay the table", "🍽️", "18:00"],
      ["Tidy up toys", "🧸", "18:30"],
      ["Bath", "🛁", "18:45"],
      ["Brush teeth", "🪥", "19:00"],
    ],
  ],
  [
    TEEN,
    "Run 5 km",
    "health",
    [
      ["Pack lunch", "🥪", "07:10"],
      ["Easy run", "🏃", null, { recurrence: "flexible", timesPerWeek: 3 }],
      ["Maths practice", "📐", "19:00"],
      ["Laundry", "🧺", null, { recurrence: "weekly", weekdays: [3] }],
    ],
  ],
  [
    NOOR,
    "Look after Biscuit",
    "responsibility",
    [
      ["Fresh water", "💧", "07:30"],
      ["Ride", "🚲", "17:00"],
      ["Feed the dog", "🐶", "17:30"],
      ["Read", "📖", null],
    ],
  ],
] as const;

/** Made up: three children with two months behind them, on an evening with most still to do. */
export function kitchenFamily() {
  const family = new TestFamily(shiftDay(TODAY, -61));
  const fields = { displayName: "Noor", ageBand: "Kid", color: MEMBER_COLORS[4] } as const;
  family.do({ type: "member.add", memberId: NOOR, fields });
  family.addStep("Blow bubbles", { targetCount: 12 }, { picture: "🫧" });
  family.addStep("Book lessons", { recurrence: "once", ownerId: ORGANIZER });
  family.do({
    type: "goal.edit",
    goalId: GOAL,
    fields: { notes: "She is scared of the deep end" },
  });
  const idFor = (title) => idOf(title.replace(/\W/g, ""));
  for (const [childId, goal, category, steps] of GOALS) {
    family.do(goalDraft(idFor(goal), { title: goal, childId, category }));
    for (const [title, picture, timeOfDay, rhythm] of steps) {
      const plan = {
        ownerId: childId,
        firstDay: family.today,
        targetCount: 90,
        recurrence: "daily",
      };
      const ids = { stepId: idFor(title), goalId: idFor(goal) };
      family.do(stepDraft(ids, { title, picture, timeOfDay }, { ...plan, ...rhythm }));
    }
  }
  const doneToday = [
    "Get dressed",
    "Breakfast",
    "Lay the table",
    "Pack lunch",
    "Fresh water",
    "Ride",
  ];
  for (family.today of daysFrom(family.today, TODAY)) {
    for (const { stepId, ownerId } of dayList(family.data, family.today)) {
      if (family.today === TODAY && !doneToday.map(idFor).includes(stepId)) continue;
      family.tick(stepId, family.today, ownerId, { as: ownerId });
    }
  }
  return family;
}

/** The same family with the longest titles, and names in other scripts. */
export function awkwardFamily() {
  const rename = (memberId, displayName) => ({
    type: "member.edit",
    memberId,
    fields: { displayName },
  });
  const retitle = (step, title) => ({ type: "step.edit", stepId: idOf(step), fields: { title } });
  return kitchenFamily()
    .do(rename(KID, "ليلى"))
    .do(rename(NOOR, "क्षितिज"))
    .do(retitle("Laythetable", "W".repeat(80)))
    .do(
      retitle(
        "Tidyuptoys",
        "Put every toy back in the box that it came from, and the boxes back on the shelf",
      ),
    )
    .do(retitle("Mathspractice", "M".repeat(80)));
}
