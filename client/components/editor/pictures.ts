import { DEFAULT_PICTURE, memoByKey } from "@family-trail/core";
import { type CuedPicture, picturesFor } from "@family-trail/core/planning";
import { t } from "i18next";

export const PICTURE_GROUPS = ["care", "food", "home", "learning", "moving", "together"] as const;
export type PictureGroup = (typeof PICTURE_GROUPS)[number];

export interface Picture extends CuedPicture {
  name: string;
}

/** The locale lists each picture's name and then its other cues, because cues differ by language. */
export const picturesIn = memoByKey((group: PictureGroup): Picture[] => {
  const words: Record<string, string> = t(`editor.picture.words.${group}`, { returnObjects: true });
  return Object.entries(words).map(([emoji, list]) => ({
    emoji,
    name: list.split(", ")[0] ?? emoji,
    cues: list.toLowerCase().split(", "),
  }));
});

const allPictures = () => PICTURE_GROUPS.flatMap((group) => picturesIn(group));

/** A template's picture may be outside the grid; screen readers then name the emoji themselves. */
export function pictureName(emoji: string): string {
  return allPictures().find((picture) => picture.emoji === emoji)?.name ?? emoji;
}

export const suggestPictures = (title: string): Picture[] => picturesFor(title, allPictures());

/** Remembered, because a list of titles asks again for every line with each keystroke. */
export const suggestPicture = memoByKey(
  (title: string): string => suggestPictures(title)[0]?.emoji ?? DEFAULT_PICTURE,
);
