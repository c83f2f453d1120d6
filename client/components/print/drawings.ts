/** The screen's drawings as SVG for paper, where it is always day. */
import { atHour, type Coat, type Drawing } from "@/components/trail/art/drawing";
import { markup, type Markup } from "./markup";
import { PRINT_INK } from "./page";

const line = (outline: string, colour: string, width: number, opacity = 1) =>
  markup`<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}"/>`;

const withRoundLines = (paths: Markup[]) =>
  markup`<g stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;

/** Glows and mists print as smudges. */
const solidCoats = (drawing: Drawing) =>
  atHour(drawing, false).filter((part) => !part.halo && part.fade !== "clear");

function filled({ outline, colour, fade, opacity = 1 }: Coat): Markup {
  if (!fade) return markup`<path d="${outline}" fill="${colour}" opacity="${opacity}"/>`;
  const id = `fade${colour}${fade}`.replaceAll("#", "");
  return markup`<linearGradient id="${id}" x2="0" y2="1">
      <stop stop-color="${colour}"/><stop offset="1" stop-color="${fade}"/>
    </linearGradient><path d="${outline}" fill="url(#${id})" opacity="${opacity}"/>`;
}

export const inColour = (drawing: Drawing): Markup =>
  withRoundLines(
    solidCoats(drawing).map((part) =>
      part.line ? line(part.outline, part.colour, part.line, part.opacity) : filled(part),
    ),
  );

/** Eyes and noses, which a colouring book prints black. */
const isNearlyBlack = (colour: string) => /^#([0-3].){3}$/.test(colour);

/** As in a colouring book: each coat is white within a pen line, and shadows are left out. */
export function inOutline(drawing: Drawing, pen: number, ink: string = PRINT_INK.black): Markup {
  const paths = solidCoats(drawing)
    .filter(({ opacity = 1 }) => opacity > 0.7)
    .map(({ outline, colour, line: width }) => {
      const inside = isNearlyBlack(colour) ? ink : PRINT_INK.white;
      // The line lies under the fill, which hides it wherever two shapes of one coat overlap.
      if (!width) {
        return markup`${inside !== ink && line(outline, ink, pen * 2)}<path d="${outline}" fill="${inside}"/>`;
      }
      if (inside === ink) return line(outline, ink, width);
      if (width < pen * 2.5) return line(outline, ink, pen);
      return markup`${line(outline, ink, width + pen * 2)}${line(outline, inside, width)}`;
    });
  return withRoundLines(paths);
}

export const picture = (width: number, height: number, content: Markup): Markup =>
  markup`<svg viewBox="0 0 ${width} ${height}" text-anchor="middle">${content}</svg>`;

/** A number or an emoji with its middle on a point. */
export const sign = (
  text: string | number,
  x: number,
  y: number,
  size: number,
  colour: string = PRINT_INK.black,
) =>
  markup`<text x="${x}" y="${y + size * 0.35}" font-size="${size}" fill="${colour}">${text}</text>`;
