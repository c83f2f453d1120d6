// Hermes has no Intl.Segmenter. A virama joins the next consonant into one written letter, and
// Thai and Lao write some vowels before theirs.
const LETTER =
  /[\u0e40-\u0e44\u0ec0-\u0ec4]?[\p{L}\p{N}](?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u1039\u17d2]\u200d?\p{L}|\p{M})*/gu;
const SYMBOL = /\p{RI}{2}|\S(?:\p{EMod}|\p{M}|\u200d\S)*/u;

const lettersOf = (name: string): string[] => name.match(LETTER) ?? [];

/** The first letter or digit; a name of emoji alone keeps its first one whole. */
export const initialOf = (name: string): string =>
  (lettersOf(name)[0] ?? SYMBOL.exec(name)?.[0] ?? "").toUpperCase();

/** The initial, and where others share it, the first letter that tells this name from theirs. */
export function initialsAmong(name: string, otherNames: string[]): string {
  const initial = initialOf(name);
  const rivals = otherNames
    .filter((other) => initialOf(other) === initial)
    .map((other) => lettersOf(other.toLowerCase()));
  if (rivals.length === 0) return initial;
  const telling = lettersOf(name).find(
    (letter, index) => index > 0 && rivals.every((rival) => rival[index] !== letter.toLowerCase()),
  );
  return initial + (telling ?? "");
}
