import type { TextStyle } from "react-native";

const light = {
  isDark: false,
  accent: "#0d9488",
  /** For buttons and small text, where `accent` is too pale to read. */
  accentStrong: "#0f766e",
  onAccent: "#ffffff",
  tint: "#ccfbf1",
  tintSoft: "#f0fdfa",
  tintBorder: "#99f6e4",
  page: "#ffffff",
  card: "#f9fafb",
  /** Rows and sheets that stand above the page. */
  raised: "#ffffff",
  /** Pills and empty tracks. */
  muted: "#f1f5f9",
  text: "#1f2937",
  secondary: "#5f6673",
  border: "#e5e7eb",
  /** The edge of a control, which needs a contrast of 3. */
  outline: "#868e9b",
  heart: "#be185d",
  milestone: "#b45309",
  note: "#fef3c7",
  /** The pages of the album, and an empty place on them. */
  paper: "#fdf3dd",
  paperShade: "#e6d3a8",
  danger: "#b91c1c",
  dangerTint: "#fef2f2",
  /** The "Everyone" avatar, beside the members' own colours. */
  everyone: "#475569",
  onMember: "#ffffff",
  bar: "#04201a",
  /** In the dark a shadow cannot lift the bar off the page, so an edge does. */
  barEdge: "#04201a",
  onBar: "#f9fafb",
  barAccent: "#5eead4",
  gradientStart: "#0f766e",
  gradientEnd: "#134e4a",
  onGradient: "#ffffff",
  scrim: "rgba(17, 24, 39, 0.5)",
  /** The family board in quiet hours. */
  night: "#030712",
  onNight: "#7c8594",
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  isDark: true,
  accent: "#5eead4",
  accentStrong: "#5eead4",
  onAccent: "#042f2e",
  tint: "#134e4a",
  tintSoft: "#12302f",
  tintBorder: "#0f766e",
  page: "#111827",
  card: "#1f2937",
  raised: "#1f2937",
  muted: "#2b3646",
  text: "#f9fafb",
  secondary: "#d1d5db",
  border: "#374151",
  outline: "#8b94a3",
  heart: "#f9a8d4",
  milestone: "#fcd34d",
  note: "#42330f",
  paper: "#252c47",
  paperShade: "#434d7a",
  danger: "#fca5a5",
  dangerTint: "#3f1d22",
  barEdge: "#0f766e",
  gradientStart: "#134e4a",
  gradientEnd: "#042f2e",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light, dark };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, pill: 999 } as const;

export const sizes = {
  touch: 44,
  control: 52,
  column: 640,
  tabBar: { height: 68, radius: 22, margin: 16 },
} as const;

export const shadows = {
  soft: { boxShadow: "0 1px 3px rgba(17, 24, 39, 0.06)" },
  floating: { boxShadow: "0 8px 24px rgba(17, 24, 39, 0.2)" },
} as const;

/** Each weight is its own family, because Android cannot pick a weight of a loaded font. */
export const fonts = {
  regular: "Nunito_500Medium",
  bold: "Nunito_700Bold",
  heavy: "Nunito_800ExtraBold",
} as const;

export const typeScale = {
  display: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const springs = {
  pop: { damping: 14, stiffness: 320, mass: 0.7 },
  glide: { damping: 30, stiffness: 340, mass: 0.8 },
} as const;
