const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function toHex(values: number[]): string {
  const bytes = values.map((value) => Math.min(255, Math.round(value)).toString(16));
  return `#${bytes.map((byte) => byte.padStart(2, "0")).join("")}`;
}

export function blend(from: string, to: string, share: number): string {
  const target = channels(to);
  return toHex(channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * share));
}

/** Shadows lean to blue and highlights to cream, which keeps flat colours from going grey. */
export const shaded = (colour: string, by = 0.18) => blend(colour, "#23305e", by);
export const sunlit = (colour: string, by = 0.25) => blend(colour, "#fffbe0", by);

const MOON_FILTER = [0.27, 0.35, 0.5];
const MOON_FLOOR = [8, 13, 40];

/** A daytime colour as it looks under the moon. */
export function moonlit(colour: string): string {
  return toHex(
    channels(colour).map((value, at) => value * (MOON_FILTER[at] ?? 1) + (MOON_FLOOR[at] ?? 0)),
  );
}

/** Colours that many drawings share. */
export const INK = {
  white: "#ffffff",
  cream: "#fff6e3",
  wood: "#b07a4f",
  bark: "#80573f",
  stone: "#c5cad6",
  slate: "#44557a",
  red: "#ee6a5b",
  gold: "#fbc34a",
  teal: "#17907f",
  blue: "#4f93d9",
  water: "#6ccbe8",
  leaf: "#3fa878",
  pink: "#f58fb4",
  violet: "#9b7fe0",
  lamplight: "#ffd978",
  shadow: "#1c3350",
} as const;
