import { plainWords } from "./words";

export interface CuedPicture {
  emoji: string;
  /** The words of a title that call for this picture, most telling first. */
  cues: string[];
}

// "Swim" matches "swimming" and "dive" matches "diving", but "star" does not match "start".
const ENDINGS = /^(|s|es|d|r|.?ed|.?ers?|.?ing|e|ness|ty)$/;
const isFormOf = (word: string, cue: string) =>
  word.startsWith(cue) ? ENDINGS.test(word.slice(cue.length)) : word === cue.replace(/e$/, "ing");

/** The pictures that suit a title, best first. */
export function picturesFor<Picture extends CuedPicture>(
  title: string,
  pictures: Picture[],
): Picture[] {
  const words = plainWords(title);
  // More matching words win. Between equals, the earlier word does: "Swimming lesson" is a swim.
  const score = ({ cues }: Picture) =>
    words.reduce((sum, word, place) => {
      const rank = cues.findIndex((cue) => isFormOf(word, cue));
      return rank < 0 ? sum : sum + 1 - rank / 50 - Math.min(place, 10) / 40;
    }, 0);
  return pictures
    .map((picture) => ({ picture, score: score(picture) }))
    .filter((entry) => entry.score > 0)
    .sort((a, b) => b.score - a.score)
    .map((entry) => entry.picture);
}
