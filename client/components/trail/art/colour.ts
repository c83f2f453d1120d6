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

/** A daytime colour as it looks under the moon. Yellows turn violet, where dimming gives mud. */
export function moonlit(colour: string): string {
  const [red = 0, green = 0, blue = 0] = channels(colour);
  const warmth = Math.max(0, (red + green) / 2 - blue);
  return toHex([8 + red * 0.27, 13 + green * 0.34, 40 + (blue + warmth * 0.55) * 0.48]);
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
