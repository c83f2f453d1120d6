/** What the keepsakes share. Each is drawn around its own middle, within 28 units of it. */
import { cycled } from "@family-trail/core/trail";
import { INK } from "@/components/trail/art/colour";
import { stroke, type Drawing } from "@/components/trail/art/drawing";
import { pair, repeated } from "@/components/trail/art/outline";

export const PAINT = {
  ...INK,
  orange: "#f79240",
  green: "#6cc16a",
  mint: "#45c4b0",
  sand: "#edc583",
  glass: "#c5ecf3",
  dark: "#3b3550",
} as const;

/** A keepsake that a long trail leaves again has the next of its colours. */
export const inColours =
  (colours: readonly [string, ...string[]], draw: (colour: string) => Drawing) =>
  (variant: number): Drawing =>
    draw(cycled(colours, variant));

export const gleam = (outline: string) => stroke(INK.white, 2.4, outline, { opacity: 0.6 });

/** A line that winds outwards, and ends to the right of its middle after whole turns. */
export function spiral(x: number, y: number, radius: number, turns: number): string {
  const steps = turns * 20;
  const onwards = repeated(steps, (n) => {
    const [reach, angle] = [radius * ((n + 1) / steps) ** 1.3, ((n + 1) * Math.PI) / 10];
    return `L${pair(x + Math.cos(angle) * reach, y + Math.sin(angle) * reach)}`;
  });
  return `M${pair(x, y)}${onwards}`;
}
