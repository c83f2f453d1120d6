import { COMPANIONS, FINDS } from "@family-trail/core/album";
import { LAND_IDS } from "@family-trail/core/trail";
import { paintCompanion, POSES } from "@/components/companions/art/poses";
import { mirrored, symmetric } from "@/components/companions/art/shapes";
import { paintKeepsake } from "@/components/keepsakes/art/keepsake";
import { atHour, type Drawing } from "@/components/trail/art/drawing";

// A browser draws as much of a faulty outline as it can read, but a phone throws.
const POINT = "-?[\\d.]+ -?[\\d.]+";
const OUTLINE = new RegExp(
  `^(M${POINT}(L${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT})+Z?)+$`,
);
const faulty = (drawing: Drawing) => drawing.filter(({ outline }) => !OUTLINE.test(outline));

it("mirrors an outline without turning it inside out", () => {
  expect(mirrored("M1 0L3 0Q4 2 1 5Z")).toBe("M-1 5Q-4 2 -3 0L-1 0Z");
  expect(symmetric("M0 0L3 1L0 5")).toBe("M0 0L3 1L0 5L-3 1L0 0Z");
});

it.each(COMPANIONS)("draws the %s in every pose with at most 25 sound paths", (companion) => {
  for (const pose of POSES) {
    const drawing = paintCompanion(companion, pose, "#c2410c");
    expect(faulty(drawing)).toEqual([]);
    expect(atHour(drawing, true).length).toBeLessThanOrEqual(25);
  }
});

it.each(LAND_IDS)("draws each keepsake of the %s in four different colours", (land) => {
  for (const kind of FINDS[land]) {
    const variants = [0, 1, 2, 3].map((variant) => paintKeepsake({ kind, land, variant }));
    expect(variants.flatMap(faulty)).toEqual([]);
    expect(new Set(variants.map((drawing) => JSON.stringify(drawing))).size).toBe(4);
  }
});
