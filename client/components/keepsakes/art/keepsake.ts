import type { FindKind, Keepsake } from "@family-trail/core/album";
import type { LandmarkKind } from "@family-trail/core/trail";
import { rimmed, undimmed } from "@/components/companions/art/finish";
import { blend, INK, shaded } from "@/components/trail/art/colour";
import { atHour, bright, coat, placed, stroke, type Drawing } from "@/components/trail/art/drawing";
import { LANDMARKS } from "@/components/trail/art/landmarks";
import { disc, sparkle } from "@/components/trail/art/outline";
import { LANDS } from "@/components/trail/art/sceneries";
import { SKIES } from "@/components/trail/art/sky";
import * as farms from "./farms";
import * as gardens from "./gardens";
import * as hills from "./hills";
import { gleam } from "./paints";
import * as shores from "./shores";
import * as tropics from "./tropics";

const FINDS: Record<FindKind, (variant: number) => Drawing> = {
  ...farms,
  ...gardens,
  ...hills,
  ...shores,
  ...tropics,
};

/** Large enough for a landmark to stand in its globe at nearly its own size, with its lines whole. */
export const KEEPSAKE_SIDE = 256;
const MIDDLE = KEEPSAKE_SIDE / 2;

const enlarged = (drawing: Drawing) => placed(drawing, MIDDLE, MIDDLE, 4);
const isFind = (kind: string): kind is FindKind => kind in FINDS;

/** It is always day inside a globe. */
const byDay = (kind: LandmarkKind): Drawing =>
  atHour(LANDMARKS[kind](), false).map((part) => ({
    ...part,
    night: part.colour,
    only: undefined,
  }));

export type KeepsakeLook = Pick<Keepsake, "kind" | "variant" | "land">;

/** In a square of `KEEPSAKE_SIDE`, from its top corner. It keeps its colours after dark. */
export function paintKeepsake({ kind, variant, land }: KeepsakeLook): Drawing {
  if (isFind(kind)) return undimmed(enlarged(rimmed(FINDS[kind](variant))));
  const { sky, ground } = LANDS[land];
  const glass = [
    coat(SKIES[sky].top, disc(0, -3, 27.5), { fade: SKIES[sky].haze }),
    coat(
      ground[1],
      "M-24.5 9.5Q0 3 24.5 9.5C20 18.6 10.6 24.5 0 24.5C-10.6 24.5 -20 18.6 -24.5 9.5Z",
    ),
    coat(INK.wood, "M-17 18.6Q0 22.6 17 18.6L21 27Q21 30.6 0 30.6Q-21 30.6 -21 27Z", {
      fade: shaded(INK.wood, 0.25),
    }),
    stroke(INK.gold, 1.8, "M-17 19Q0 23 17 19"),
  ];
  const shine = [
    gleam("M-23 -8Q-21.6 -15 -16.6 -20"),
    coat(INK.white, sparkle(19, -14, 3) + sparkle(22.6, -6, 1.8)),
  ];
  return undimmed([
    ...enlarged(rimmed(glass)),
    ...placed(byDay(kind), MIDDLE, 180, 1.06),
    ...enlarged(shine),
  ]);
}

/** A faint print in the page's own colour, for a keepsake that is still to be found. */
export const faded = (drawing: Drawing, page: string): Drawing =>
  drawing
    .filter((part) => !part.opacity)
    .map(({ colour, outline, line }) => bright(blend(colour, page, 0.8), outline, { line }));
