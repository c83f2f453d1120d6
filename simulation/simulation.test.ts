import { changeSchema } from "@family-trail/core";
import { expect, test } from "vitest";
import { simulate } from "./run";
import { SABOTAGES } from "./world";

const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const accepted = new Set<string>();

test.each([...seeds(25), 131, 1577])(
  "seed %i ends with every phone equal and nothing lost",
  async (seed) => {
    const types = await simulate(seed);
    expect(types.length).toBeGreaterThan(10);
    types.forEach((type) => accepted.add(type));
  },
);

test("those runs made every kind of change that a person can", () => {
  const all = changeSchema.def.options.map(({ shape }) => shape.type.def.values[0]);
  const onlyOfferedBack = ["member.unlink", "record.recall"];
  expect(all.filter((type) => !accepted.has(type) && !onlyOfferedBack.includes(type))).toEqual([]);
});

test("a seed always gives the same run", async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
});

test.each(SABOTAGES)("it notices when the server's %s rule is broken", async (sabotage) => {
  const runAll = async () => {
    for (const seed of seeds(25)) await simulate(seed, sabotage);
  };
  const complaint = { dedupe: /repeated request|last write/, untick: /Ticks lost/ }[sabotage];
  await expect(runAll()).rejects.toThrow(complaint);
});
