import { blend, INK, moonlit } from "./colour";
import { oval, shifted } from "./outline";

/** One colour laid on one outline. */
export interface Coat {
  outline: string;
  colour: string;
  /** Its own colour after dark, for what shines. Anything else is dimmed to moonlight. */
  night?: string;
  only?: "day" | "night";
  /** Fades into this colour from top to bottom; "clear" fades it away. */
  fade?: string;
  /** Drawn as a line this wide instead of filled. */
  line?: number;
  opacity?: number;
  /** A soft round glow that fills the outline. */
  halo?: boolean;
}

/** Coats from back to front. A thing's origin is the middle of its base, and up is negative. */
export type Drawing = Coat[];

/** A part of a large drawing, worked out only when it is drawn. */
export type Layer = () => Drawing;

type Finish = Omit<Coat, "outline" | "colour">;

export const coat = (colour: string, outline: string, finish?: Finish): Coat => ({
  colour,
  outline,
  ...finish,
});

export const stroke = (colour: string, line: number, outline: string, finish?: Finish) =>
  coat(colour, outline, { line, ...finish });

/** Looks the same by day and by night. */
export const bright = (colour: string, outline: string, finish?: Finish) =>
  coat(colour, outline, { night: colour, ...finish });

/** Windows and doorways: dark by day, lit from inside by night. */
export const panes = (outline: string, day: string = INK.slate) =>
  coat(day, outline, { night: INK.lamplight });

/** The side of a thing that faces away from the light. */
export const shadeOver = (outline: string, opacity = 0.14) =>
  coat(INK.shadow, outline, { opacity });

export const groundShadow = (radius: number) =>
  shadeOver(oval(radius * 0.15, 0, radius, Math.min(radius * 0.26, 9)));

export const glow = (x: number, y: number, radius: number, colour: string = INK.lamplight) =>
  bright(colour, oval(x, y, radius, radius), { halo: true, only: "night" });

export function placed(drawing: Drawing, x: number, y: number, size = 1): Drawing {
  return drawing.map((part) => ({
    ...part,
    outline: shifted(part.outline, x, y, size),
    line: part.line && Math.round(part.line * size * 2) / 2,
  }));
}

const PAINT = ["colour", "night", "only", "line", "opacity", "halo", "fade"] as const;

/** A gradient spans its whole outline, so such coats stay apart. */
const isSamePaint = (a: Coat, b: Coat) =>
  !a.halo && !a.fade && PAINT.every((key) => a[key] === b[key]);

/**
 * Joins drawings that do not overlap, coat by coat, so that a wood of twenty trees takes as few
 * native views as one tree.
 */
export function joined(drawings: readonly Drawing[]): Drawing {
  const coats: Drawing = [];
  for (const drawing of drawings) {
    let depth = -1;
    for (const part of drawing) {
      // Each goes into the first like coat that lies over the drawing's last one.
      const like = coats.find((other, at) => at > depth && isSamePaint(other, part));
      if (like) like.outline += part.outline;
      else coats.splice(depth + 1, 0, { ...part });
      depth = like ? coats.indexOf(like) : depth + 1;
    }
  }
  return coats;
}

/** Keeps some of a drawing's daytime colour after dark, as if lamps lit it. */
export function floodlit(drawing: Drawing, strength: number): Drawing {
  return drawing.map((part) => ({
    night: blend(moonlit(part.colour), blend(part.colour, "#ff9d5c", 0.2), strength),
    ...part,
  }));
}

/** The coats that show at this hour, in the colours that they have then. */
export function atHour(drawing: Drawing, night: boolean): Drawing {
  const shown = drawing.filter((part) => part.outline && part.only !== (night ? "day" : "night"));
  if (!night) return shown;
  return shown.map((part) => ({
    ...part,
    colour: part.night ?? moonlit(part.colour),
    fade: part.fade && part.fade !== "clear" && !part.night ? moonlit(part.fade) : part.fade,
  }));
}
