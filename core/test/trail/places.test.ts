import { describe, expect, it } from "vitest";
import { shiftDay } from "../../src";
import {
  LAND_IDS,
  LANDMARK_KINDS,
  nextLandmark,
  SCENERIES,
  type SceneryId,
  stopAt,
} from "../../src/trail";
import { keepsakesOfGoal } from "../../src/album";
import { GOAL, TestFamily } from "../support";

/** How near two equal values come. */
const leastGap = (values: string[]) =>
  Math.min(...values.map((value, n) => values.indexOf(value, n + 1) - n).filter((gap) => gap > 0));

describe.each(Object.keys(SCENERIES) as SceneryId[])("a long %s trail", (scenery) => {
  it("sees every land and landmark, none twice in a hundred stones, and saves its destination", () => {
    for (const seed of "abcdefgh") {
      const stops = Array.from({ length: 120 }, (_, n) => stopAt({ seed, scenery }, n));
      const [lands, kinds] = [stops.map(({ land }) => land), stops.map(({ kind }) => kind)];
      expect(lands.slice(0, 5)).toEqual(SCENERIES[scenery].lands);
      expect(new Set(lands)).toEqual(new Set(LAND_IDS));
      expect(LANDMARK_KINDS.filter((kind) => !kinds.includes(kind))).toEqual([
        SCENERIES[scenery].destination,
      ]);
      expect(leastGap(lands)).toBeGreaterThan(10);
      expect(leastGap(kinds)).toBeGreaterThan(10);
    }
  });
});

it("reaches a landmark with every tenth stone, on the day of its tick", () => {
  const family = new TestFamily("2027-03-01");
  const kick = family.addStep("Kick");
  for (let days = 0; days < 23; days++) {
    family.today = shiftDay("2027-03-01", days);
    family.tick(kick);
  }
  expect(keepsakesOfGoal(family.data, family.data.goals[GOAL])).toMatchObject([
    { place: 10, land: "meadow", day: "2027-03-10" },
    { place: 20, land: "deepWoods", day: "2027-03-20" },
  ]);
  expect(nextLandmark(family.data, GOAL)).toMatchObject({ number: 3, stonesLeft: 7 });
});
