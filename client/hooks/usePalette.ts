import { createContext, use } from "react";
import { palettes, type Palette } from "@/constants/theme";

/** The root alone listens for light and dark, so that each text need not. */
export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);
