import { INK } from "@/components/trail/art/colour";
import { stroke, type Drawing } from "@/components/trail/art/drawing";

/** One thin edge round the whole figure, so that white shows on snow and black against the night. */
export function rimmed(figure: Drawing): Drawing {
  const edge = figure.map((part) => (part.line || part.opacity ? "" : part.outline)).join("");
  return [
    stroke(INK.shadow, 1.8, edge, { only: "day", opacity: 0.24 }),
    stroke(INK.white, 2.2, edge, { only: "night", night: "#dfe6ff", opacity: 0.7 }),
    ...figure,
  ];
}

/** Keeps every daytime colour after dark. */
export const undimmed = (drawing: Drawing): Drawing =>
  drawing.map((part) => ({ night: part.colour, ...part }));
