import { spacing } from "@/constants/theme";

export const TILE_GAP = 10;

/** Widths at the usual text size. They grow with it. */
const NARROWEST_COLUMN = 210;
const ROOMY_TILE = 145;

/** How many columns stand side by side in a width, and how wide each is. */
export function columnsIn(width: number, childCount: number, textScale: number) {
  const narrowest = NARROWEST_COLUMN * Math.min(Math.max(textScale, 1), 1.4);
  const fitting = Math.floor((width - spacing.gutter) / (narrowest + spacing.gutter));
  const count = Math.max(1, Math.min(childCount, fitting));
  return { count, width: (width - spacing.gutter) / count - spacing.gutter };
}

/** The children who share the screen with the chosen one. The last screen is filled from before. */
export function screenful<Child>(children: Child[], chosen: Child, count: number): Child[] {
  const place = children.indexOf(chosen);
  const first = Math.min(place - (place % count), children.length - count);
  return children.slice(first, first + count);
}

export function tilesIn(columnWidth: number, textScale: number) {
  const roomy = Math.floor((columnWidth + TILE_GAP) / (ROOMY_TILE * textScale + TILE_GAP));
  const count = Math.max(roomy, columnWidth >= NARROWEST_COLUMN * textScale ? 2 : 1);
  return { count, width: (columnWidth + TILE_GAP) / count - TILE_GAP };
}
