import { expect, test } from "vitest";
import { simulate } from "./run";
import { SABOTAGES } from "./world";

const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

/** In these, a restore falls between two phones' edits that have the same stamp. */
const TIED = [131, 1577];

test.each([...seeds(25), ...TIED])(
  "seed %i ends with every phone equal and nothing lost",
  async (seed) => {
    expect(await simulate(seed)).toBeGreaterThan(10);
  },
);

test("a seed always gives the same run", async () => {
  expect(await simulate(7)).toBe(await simulate(7));
});

test.each(SABOTAGES)("it notices when the server's %s rule is broken", async (sabotage) => {
  const runAll = async () => {
    for (const seed of seeds(25)) await simulate(seed, sabotage);
  };
  const complaint = { dedupe: /repeated request|last write/, untick: /Ticks lost/ }[sabotage];
  await expect(runAll()).rejects.toThrow(complaint);
});
