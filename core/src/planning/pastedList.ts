/** One line of a typed or pasted list. */
export interface ListLine {
  title: string;
  /** An emoji that stood at either end of the line. */
  picture: string | null;
}

const LINE_END = /[\r\n\v\f\u0085\u2028\u2029]+/;
const UNSEEN = /[\u200b\u200e\u200f\u2060\ufeff]/g;

/** What lists put before an item. Numbers need their full stop, so "10 push-ups" keeps its own. */
const MARKERS = [
  // Word's bullets arrive as characters of private use.
  /[-–—*+>•◦▪▫■□●○·‣⁃∙→➤☐☑☒✓✔✅⬜\ue000-\uf8ff]\ufe0f?/,
  /\[[ x]?\]/,
  /#+(?=\s)/,
  /\d\ufe0f?\u20e3/,
  /(?:step )?\(?\d{1,3}(?:[.):、．](?!\d)|\s[-–—]\s(?!\d))/,
  /\(?[a-z]\)/,
];
const LEADING_MARKERS = new RegExp(
  `^(?:(?:${MARKERS.map(({ source }) => source).join("|")})\\s*)+`,
  "i",
);

const PICTURE = /\p{Extended_Pictographic}[\ufe0f\u{1f3fb}-\u{1f3ff}]?(?:\u200d.\ufe0f?){0,3}/gu;

function readLine(typed: string): ListLine {
  const line = typed
    .normalize("NFC")
    .replace(UNSEEN, "")
    .replace(/\*\*(.+)\*\*/, "$1")
    .replace(/\s+/g, " ")
    .trim()
    .replace(LEADING_MARKERS, "");
  for (const picture of line.match(PICTURE) ?? []) {
    const rest = line.startsWith(picture)
      ? line.slice(picture.length)
      : line.endsWith(picture) && line.slice(0, -picture.length);
    if (rest) return { title: rest.trim(), picture };
  }
  return { title: line, picture: null };
}

/** One step a line, without bullets, numbers, tick boxes and empty lines. */
export const readPastedList = (text: string): ListLine[] =>
  text
    .split(LINE_END)
    .map(readLine)
    .filter(({ title }) => title !== "");
