const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;
const [LEFT_TO_RIGHT_MARK, ISOLATE, END_ISOLATE] = ["\u200e", "\u2068", "\u2069"];

/** Keeps a name or title in Arabic or Hebrew from reordering the sentence around it. */
export const isolated = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? LEFT_TO_RIGHT_MARK + ISOLATE + text + END_ISOLATE : text;
