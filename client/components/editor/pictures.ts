import { DEFAULT_PICTURE } from "@family-trail/core";
import { t } from "i18next";

export const PICTURE_GROUPS = ["care", "food", "home", "learning", "moving", "together"] as const;
export type PictureGroup = (typeof PICTURE_GROUPS)[number];

export interface Picture {
  emoji: string;
  name: string;
  /** The words of a title that call for this picture, most telling first. */
  cues: string[];
}

/** The locale lists each picture's name and then its other cues, because cues differ by language. */
export function picturesIn(group: PictureGroup): Picture[] {
  const words: Record<string, string> = t(`editor.picture.words.${group}`, { returnObjects: true });
  return Object.entries(words).map(([emoji, list]) => ({
    emoji,
    name: list.split(", ")[0] ?? emoji,
    cues: list.toLowerCase().split(", "),
  }));
}

const allPictures = () => PICTURE_GROUPS.flatMap(picturesIn);

/** A template's picture may be outside the grid; screen readers then name the emoji themselves. */
export function pictureName(emoji: string): string {
  return allPictures().find((picture) => picture.emoji === emoji)?.name ?? emoji;
}

// "Swim" matches "swimming", but "star" does not match "start".
const ENDINGS = /^(|s|es|d|r|.?ed|.?ers?|.?ing|e|ness|ty)$/;
const isFormOf = (word: string, cue: string) =>
  word.startsWith(cue) && ENDINGS.test(word.slice(cue.length));

/** The pictures that suit a title, best first. */
export function suggestPictures(title: string): Picture[] {
  const words = title.toLowerCase().split(/[\s,.:;!?'’"“”()/]+/);
  // More matching words win. Between equals, the earlier word does: "Swimming lesson" is a swim.
  const score = ({ cues }: Picture) =>
    words.reduce((sum, word, place) => {
      const rank = cues.findIndex((cue) => isFormOf(word, cue));
      return rank < 0 ? sum : sum + 1 - rank / 50 - Math.min(place, 10) / 40;
    }, 0);
  return allPictures()
    .map((picture) => ({ picture, score: score(picture) }))
    .filter((entry) => entry.score > 0)
    .sort((a, b) => b.score - a.score)
    .map((entry) => entry.picture);
}

export function suggestPicture(title: string): string {
  return suggestPictures(title)[0]?.emoji ?? DEFAULT_PICTURE;
}
