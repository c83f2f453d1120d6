import { INK } from "../colour";
import { placed } from "../drawing";
import { cottages, cropField, duckPond, lilyPond } from "../props/patches";
import {
  blooms,
  boulder,
  bush,
  fence,
  fox,
  grass,
  hayBale,
  lampPost,
  paperLantern,
  pumpkin,
  sheep,
  specks,
  spikes,
  toadstools,
} from "../props/small";
import { bamboo, birch, broadleaf, grove, poplar } from "../props/trees";
import type { Land } from "./land";

export const meadow: Land = {
  sky: "noon",
  distance: ["hills", "#6fbfb0"],
  woods: ["round", "#5cb78d"],
  ground: ["#c9eda2", "#72c97f"],
  props: () => ({
    patch: [duckPond("#dff2b4")],
    grove: [grove(broadleaf("#4cb56f"), poplar("#2a9470"))],
    lamp: [lampPost()],
    tall: [broadleaf("#4cb56f"), poplar("#2a9470")],
    low: [blooms(INK.white, INK.gold), bush("#3fa86f"), sheep(), toadstools()],
    tuft: [grass("#55b36c"), specks("#fff7b8")],
  }),
};

export const autumnValley: Land = {
  sky: "morning",
  distance: ["hills", "#d99a86"],
  woods: ["round", "#dd8552"],
  ground: ["#f5dd94", "#dba55a"],
  props: () => ({
    patch: [duckPond("#f3dfa5"), cropField("#a9744d", "#f79240")],
    grove: [
      grove(broadleaf("#f28c38"), poplar("#c9503f")),
      grove(birch("#fbc93f"), broadleaf("#d65a41")),
    ],
    lamp: [lampPost()],
    tall: [broadleaf("#e2603f"), birch("#fbc93f")],
    low: [pumpkin(), bush("#c9683c"), toadstools(), fox()],
    tuft: [specks("#d9663c"), grass("#bd8a3f")],
  }),
};

export const blossomGarden: Land = {
  sky: "rose",
  sight: "rainbow",
  distance: ["crags", "#a9a4dc"],
  woods: ["round", "#f2b5cf"],
  ground: ["#d8f2c9", "#8fd4ac"],
  props: () => ({
    patch: [lilyPond("#e9f0dc")],
    grove: [grove(broadleaf("#fbaccb", INK.white), broadleaf("#ea8bb8"))],
    lamp: [paperLantern()],
    tall: [broadleaf("#fbaccb", INK.white), bamboo("#4fae78")],
    low: [bush("#f28fb8", INK.white), boulder("#cfd0e3"), spikes(INK.violet)],
    tuft: [specks("#fbb9d3"), grass("#68bd92")],
  }),
};

export const farmland: Land = {
  sky: "noon",
  distance: ["hills", "#a3c46c"],
  woods: ["round", "#6fae62"],
  ground: ["#f3e88f", "#a3c95c"],
  props: () => ({
    patch: [cropField("#a9744d", "#7cc457"), cropField("#d9a441", "#fbe07a")],
    grove: [grove(broadleaf("#5aa850", INK.red), poplar("#3c8c55"))],
    lamp: [lampPost()],
    tall: [poplar("#4a9c55"), broadleaf("#5aa850", INK.red)],
    low: [sheep(), hayBale(), blooms("#ffc21f", INK.bark), fence(INK.white)],
    tuft: [grass("#8fb049"), grass("#fdf3b0")],
  }),
};

export const orchard: Land = {
  sky: "golden",
  distance: ["hills", "#9cb98a"],
  woods: ["pointed", "#6b9f72"],
  ground: ["#dfeb9f", "#8cc470"],
  props: () => ({
    patch: [cropField("#8fb862", "#a98ae8"), cottages("#d9604f", INK.slate)],
    grove: [grove(broadleaf("#4fa35c", "#ffa53b"), broadleaf("#398c5c", "#ffa53b"))],
    lamp: [paperLantern()],
    tall: [broadleaf("#4fa35c", INK.red), poplar("#398c5c")],
    low: [fence(INK.wood), spikes(INK.violet), bush("#4fa35c", "#7551cf")],
    tuft: [grass("#6fae5c"), specks(INK.white)],
  }),
};

export const village: Land = {
  sky: "morning",
  distance: ["rooftops", "#8fbfc9"],
  ground: ["#c6ebbd", "#7cc9a0"],
  props: () => ({
    patch: [cottages("#d9604f", "#4f7fb8")],
    grove: [grove(broadleaf("#47ad7f"), poplar("#2c8f78")), cottageRow("#e8915c")],
    lamp: [lampPost()],
    tall: [broadleaf("#47ad7f"), poplar("#2c8f78")],
    low: [fence(INK.white), blooms(INK.red, INK.gold), bush("#3fa37a", INK.white)],
    tuft: [grass("#58b387"), specks(INK.white)],
  }),
};

const cottageRow = (roof: string) => placed(cottages(roof, INK.red), 0, 0, 0.84);
