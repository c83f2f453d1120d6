import { describe, expect, test } from "vitest";
import edges from "./scenarios/edges.json";
import everyday from "./scenarios/everyday.json";
import fairness from "./scenarios/fairness.json";
import { playScenario } from "./scenarios/play";
import stones from "./scenarios/stones.json";
import timetables from "./scenarios/timetables.json";

describe.each(Object.entries({ everyday, fairness, timetables, stones, edges }))(
  "%s",
  (_file, scenarios) => {
    test.each(scenarios)("$name", (scenario) => expect(playScenario(scenario)).toEqual([]));
  },
);

test("a wrong expectation and a missing refusal are both reported", () => {
  const script = [
    { add: "read", refused: true },
    { expect: "percent", is: 5 },
  ];
  expect(playScenario({ name: "wrong", zone: "UTC", script })).toEqual([
    expect.stringContaining("expected a refusal"),
    expect.stringContaining("expected 5, got 0"),
  ]);
});
