import type * as Phone from "./browserTextScale";

const DEFAULT_FONT_SIZE = 16;

/** react-native-web sizes text in pixels, which ignores the browser's font size setting. */
export const browserTextScale: typeof Phone.browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
