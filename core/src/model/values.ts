import * as z from "zod/mini";
import { LIMITS } from "./limits";

export const CATEGORIES = [
  "safety",
  "learning",
  "independence",
  "making",
  "health",
  "feelings",
  "responsibility",
  "helping",
  "money",
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Each carries white initials at a contrast of 4.5 or more. */
export const MEMBER_COLORS = [
  "#6d28d9",
  "#c2410c",
  "#0369a1",
  "#be185d",
  "#4d7c0f",
  "#a16207",
  "#4338ca",
  "#0e7490",
] as const;

export const CHEER_EMOJI = ["👏", "🎉", "⭐", "❤️", "💪", "🤗"] as const;
export type CheerEmoji = (typeof CHEER_EMOJI)[number];

export const DEFAULT_PICTURE = "⭐";

export const ID_LENGTH = 16;
export const TAG_LENGTH = 5;

/** Stands in the history of surviving steps for anyone whose data was purged. */
export const FORMER_MEMBER = "0".repeat(ID_LENGTH);

/** The fixed length also keeps ids apart from `Object.prototype` keys such as "constructor". */
export const idSchema = z.string().check(z.regex(/^[a-z0-9]{16}$/, "invalid"));
export const tagSchema = z.string().check(z.regex(/^[a-z0-9]{5}$/, "invalid"));

/** Turns at least `ID_LENGTH` random bytes into an id. */
export function idFromBytes(bytes: Uint8Array): string {
  return Array.from(bytes.subarray(0, ID_LENGTH), (byte) => (byte % 36).toString(36)).join("");
}

/** A calendar label, "YYYY-MM-DD". Labels sort as their days do. */
export type Day = string;
export const FIRST_DAY: Day = "2000-01-01";
export const LAST_DAY: Day = "2099-12-31";
const BAD_DATE = { error: "badDate", abort: true };
export const daySchema = z.iso.date(BAD_DATE).check(z.regex(/^20/, BAD_DATE));
export const timeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "badTime"));
/** Milliseconds since 1970. */
export const instantSchema = z.int().check(z.minimum(0));

// PostgreSQL refuses NUL and lone surrogates, and no keyboard means to type them.
const UNSTORABLE = /[^\t\n -~\u00a0-\ud7ff\ue000-\u{10ffff}]/gu;
const INVISIBLE_ONLY = /^[\s\u200b-\u200f\u2060]*$/;
// No language piles this many accents on a letter, and normalising a pile takes quadratic time.
const PILED_ACCENTS = /\p{M}{31}/u;

function cleanText(text: string): string {
  const storable = text.replace(UNSTORABLE, "");
  const cleaned = (PILED_ACCENTS.test(storable) ? storable : storable.normalize("NFC")).trim();
  return INVISIBLE_ONLY.test(cleaned) ? "" : cleaned;
}

/** The length that limits apply to. */
export const textLength = (text: string): number => [...cleanText(text)].length;

/** Text that no cleaning could bring under the limit is refused before any is done. */
function textSchema(max: number, clean: (text: string) => string) {
  const tooLong = { error: "tooLong", params: { max } };
  return z.string().check(
    z.refine((text) => text.trim().length <= max * 4 + 1000, { ...tooLong, abort: true }),
    z.overwrite(clean),
    z.refine((text) => text.length <= max || [...text].length <= max, tooLong),
  );
}

/** Free text, which may be empty and may hold line breaks. */
export const paragraphSchema = (max: number) =>
  textSchema(max, cleanText).check(z.meta({ maxLength: max }));

/** One required line. */
export const lineSchema = (max: number) =>
  textSchema(max, (text) => cleanText(text).replace(/\s+/g, " ")).check(
    z.minLength(1, "required"),
    z.meta({ maxLength: max }),
  );

/** A list that is cut just past its limit before any item is read. */
export const listSchema = <Item extends z.ZodMiniType>(item: Item, max: number) =>
  z.pipe(
    z.transform((list) =>
      Array.isArray(list) && list.length > max ? list.slice(0, max + 1) : list,
    ),
    z.array(item).check(z.maxLength(max, "tooMany")),
  );

/** A member that a form must choose. */
export const chosenIdSchema = z.pipe(
  z.string("required").check(z.minLength(1, "required")),
  idSchema,
);

export const memberNameSchema = lineSchema(LIMITS.memberName);
export const familyNameSchema = lineSchema(LIMITS.familyName);
export const titleSchema = lineSchema(LIMITS.title);
export const reviewTextSchema = paragraphSchema(LIMITS.reviewText);

/** Base64 of a JPEG: its signature always encodes as "/9j/". */
export const jpegSchema = z
  .string()
  .check(
    z.maxLength(LIMITS.photoBase64, { error: "photoTooLarge", abort: true }),
    z.regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/, "notJpeg"),
  );
