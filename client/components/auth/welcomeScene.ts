import { MEMBER_COLORS } from "@family-trail/core";
import { bright, coat, placed, stroke, type Drawing } from "@/components/trail/art/drawing";
import { lighthouse } from "@/components/trail/art/landmarks/towers";
import { disc, oval } from "@/components/trail/art/outline";
import { blooms, sheep } from "@/components/trail/art/props/small";
import { broadleaf, pine } from "@/components/trail/art/props/trees";

export const SCENE_SIDE = 300;

const SCENERY = {
  sky: "#bfeaf7",
  horizon: "#fdf6dc",
  sun: "#fde68a",
  cloud: "#ffffff",
  sea: "#86d3ec",
  farHill: "#b9edd2",
  hill: "#94e0bd",
  nearHill: "#72d3a8",
  verge: "#e6c98d",
  path: "#fcf0d2",
  walked: "#f9d578",
  leaf: "#17927a",
  lightLeaf: "#3cb793",
  pink: "#f472b6",
  violet: "#a78bfa",
};

const WALKED = "M92 322C96 280 120 268 160 258C222 243 226 214 176 205";
const AHEAD = "C120 196 104 178 140 167C168 159 192 158 204 146";

export const WELCOME_STONES = [
  { picture: "🪥", color: MEMBER_COLORS[1], x: 112, y: 274, size: 46 },
  { picture: "📖", color: MEMBER_COLORS[0], x: 168, y: 255, size: 43 },
  { picture: "🏊", color: MEMBER_COLORS[2], x: 210, y: 226, size: 39 },
  { picture: "🚲", color: MEMBER_COLORS[3], x: 168, y: 201, size: 35 },
];

const cloud = (x: number, y: number) =>
  coat(SCENERY.cloud, oval(x, y, 26, 8) + disc(x - 7, y - 8, 11) + disc(x + 9, y - 6, 8));

const stars = [62, 104, 92, 88, 128, 34, 158, 22, 160, 92, 246, 72, 268, 112, 34, 122];

export const welcomeScene = (): Drawing => [
  coat(SCENERY.sky, "M0 0H300V160H0Z", { fade: SCENERY.horizon }),
  bright(SCENERY.sun, disc(78, 70, 21)),
  bright(
    SCENERY.cloud,
    stars.map((x, at) => (at % 2 ? "" : disc(x, stars[at + 1] ?? 0, 1.2))).join(""),
    { only: "night" },
  ),
  cloud(134, 58),
  coat(SCENERY.sea, "M0 138H300V190H0Z"),
  stroke(SCENERY.cloud, 2, "M22 147L46 147M62 153L76 153", { opacity: 0.8 }),
  coat(SCENERY.farHill, "M0 176C60 172 120 150 170 142C220 132 260 134 300 146V300H0Z"),
  coat(SCENERY.hill, "M0 196C60 178 110 192 170 192C220 192 260 176 300 182V300H0Z"),
  coat(SCENERY.nearHill, "M0 244C50 228 110 240 170 240C230 240 262 228 300 236V300H0Z"),
  stroke(SCENERY.verge, 26, WALKED + AHEAD),
  stroke(SCENERY.path, 21, WALKED + AHEAD),
  stroke(SCENERY.verge, 38, WALKED),
  stroke(SCENERY.walked, 33, WALKED),
  coat(SCENERY.verge, oval(126, 183, 7, 5) + oval(150, 164, 6, 4) + oval(178, 158, 5, 3.5)),
  ...placed(lighthouse(), 206, 150, 0.68),
  ...placed(pine(SCENERY.leaf), 266, 200, 0.7),
  ...placed(broadleaf(SCENERY.lightLeaf), 70, 206, 0.72),
  ...placed(pine(SCENERY.leaf), 32, 236, 0.9),
  ...placed(sheep(), 112, 230, 0.8),
  ...placed(broadleaf(SCENERY.leaf), 266, 276, 0.9),
  ...placed(blooms(SCENERY.pink), 54, 274),
  ...placed(blooms(SCENERY.violet), 204, 292),
];
