import { INK } from "../colour";
import { duckPond, frozenPond, lilyPond, rockyOutcrop } from "../props/patches";
import {
  blooms,
  boulder,
  bush,
  crystals,
  fern,
  fox,
  grass,
  lampPost,
  parasol,
  sheep,
  specks,
  spikes,
  toadstools,
  torch,
} from "../props/small";
import { acacia, bamboo, birch, broadleaf, cactus, grove, palm, pine } from "../props/trees";
import type { Land } from "./land";

export const coast: Land = {
  sky: "noon",
  distance: ["sea", "#45b1e3"],
  ground: ["#bdeab4", "#6fcb9b"],
  props: () => ({
    patch: [duckPond("#e9e6b8")],
    grove: [grove(pine("#1f9580"), pine("#1b7d73"))],
    lamp: [lampPost()],
    tall: [pine("#1f9580"), broadleaf("#43b58a")],
    low: [blooms(INK.white, INK.gold), boulder(), bush("#43b58a")],
    tuft: [grass("#4db487"), specks("#e7fbe0")],
  }),
};

export const beach: Land = {
  sky: "morning",
  distance: ["sea", "#2fbfd6"],
  ground: ["#fdeec2", "#f0cd8e"],
  props: () => ({
    patch: [lilyPond("#fff6dc")],
    grove: [grove(palm("#37b07c"), palm("#23946f"))],
    lamp: [torch()],
    tall: [palm("#37b07c")],
    low: [parasol(), boulder("#d9c2b0"), fern("#6fbf7a")],
    tuft: [grass("#a9bf72"), specks("#ffffff")],
  }),
};

export const snowfield: Land = {
  sky: "crisp",
  sight: "aurora",
  distance: ["peaks", "#8299dd"],
  woods: ["pointed", "#7fa6cf"],
  ground: ["#fbfdff", "#cfe0f7"],
  props: () => ({
    patch: [frozenPond()],
    grove: [grove(pine("#2f8291", true), pine("#35688f", true))],
    lamp: [lampPost()],
    tall: [pine("#2f8291", true)],
    low: [boulder("#aebbdc"), crystals("#8fd8ff"), bush("#e9f2ff", INK.red)],
    tuft: [specks("#b5cbee"), specks(INK.white)],
  }),
};

export const highlands: Land = {
  sky: "crisp",
  distance: ["peaks", "#6d8fc4"],
  woods: ["pointed", "#4f9c92"],
  ground: ["#c3e59c", "#68b877"],
  props: () => ({
    patch: [rockyOutcrop("#b4bccd"), duckPond("#cfe8b0")],
    grove: [grove(pine("#25806a"), pine("#1f6a63"))],
    lamp: [torch()],
    tall: [pine("#25806a"), pine("#3a9a6c")],
    low: [boulder(), spikes("#7c8cf0"), blooms(INK.white, INK.gold)],
    tuft: [grass("#55a468"), specks("#f4f9cf")],
  }),
};

export const deepWoods: Land = {
  sky: "morning",
  distance: ["hills", "#4e9d94"],
  woods: ["pointed", "#2c7f73"],
  ground: ["#8fd3a0", "#3f9f7c"],
  props: () => ({
    patch: [lilyPond("#9fd9a5")],
    grove: [grove(birch("#a6d96f"), pine("#17665f")), grove(pine("#1d7a68"), pine("#17665f"))],
    lamp: [lampPost()],
    tall: [pine("#1d7a68"), birch("#a6d96f")],
    low: [toadstools(), fern("#8fd47c"), fox(), fern("#8fd47c")],
    tuft: [grass("#2f8a6c"), grass("#a5e0a6")],
  }),
};

export const jungle: Land = {
  sky: "noon",
  distance: ["crags", "#35a999"],
  woods: ["round", "#35a57c"],
  ground: ["#a8e68f", "#3dba84"],
  props: () => ({
    patch: [lilyPond("#f3e9b4")],
    grove: [grove(palm("#12936a"), broadleaf("#1a8468"))],
    lamp: [torch()],
    tall: [palm("#12936a"), bamboo("#2f9e58")],
    low: [fern("#12936a"), blooms("#ff6f91", INK.gold), bush("#1fa070", "#ffb03b")],
    tuft: [grass("#27a06f"), specks("#e6fbb8")],
  }),
};

export const canyon: Land = {
  sky: "golden",
  distance: ["mesas", "#dc7f5f"],
  ground: ["#fbd9a0", "#eba56c"],
  props: () => ({
    patch: [rockyOutcrop("#d9815a")],
    grove: [grove(palm("#3f9f74"), palm("#2f8570"))],
    lamp: [torch()],
    tall: [cactus("#3f9f7c")],
    low: [boulder("#d08660"), fern("#6bb59a"), crystals("#ffd257")],
    tuft: [specks("#d18f5c"), grass("#c29a55")],
  }),
};

export const savanna: Land = {
  sky: "morning",
  distance: ["mesas", "#b592b5"],
  woods: ["round", "#b5b56e"],
  ground: ["#f3e49a", "#d6b95c"],
  props: () => ({
    patch: [duckPond("#e0b877")],
    grove: [grove(acacia("#6fa24f"), acacia("#548c52"))],
    lamp: [torch()],
    tall: [acacia("#6fa24f")],
    low: [bush("#8fae55"), boulder("#c9a27e"), spikes("#ef8a45")],
    tuft: [grass("#b99a3f"), grass("#fbf0b8")],
  }),
};

export const heath: Land = {
  sky: "rose",
  distance: ["hills", "#8f86d1"],
  woods: ["pointed", "#7d86bd"],
  ground: ["#ddd0f2", "#a596dc"],
  props: () => ({
    patch: [duckPond("#e9e0f7")],
    grove: [grove(birch("#f7d774"), pine("#4a6f9c"))],
    lamp: [lampPost()],
    tall: [pine("#4a7f9c"), birch("#f7d774")],
    low: [spikes("#7551cf"), sheep(), bush("#8a6fd6", "#f3e6ff")],
    tuft: [grass("#8873c9"), specks("#f6efff")],
  }),
};
