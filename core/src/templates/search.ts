import type { Member } from "../model/records";
import type { Category } from "../model/values";
import { plainWords } from "../planning/words";
import { allTemplates } from "./catalogue";
import { type Ages, KID_YEARS, TEEN_YEARS } from "./ages";
import type { Template } from "./template";

export const AGE_GROUPS: Ages[] = [
  { from: 3, to: 5 },
  { from: 6, to: 8 },
  { from: 9, to: 12 },
  TEEN_YEARS,
];

const suitsAges = ({ ages }: Template, { from, to }: Ages) => ages.from <= to && from <= ages.to;

export const suitsMember = (template: Template, { ageBand }: Member): boolean =>
  suitsAges(template, ageBand === "Kid" ? KID_YEARS : TEEN_YEARS);

/** "Swimming" finds "swim", and "pets" finds "pet". */
const stemOf = (word: string) =>
  word.replace(/^(.{3,}?)(?:ing|s)$/, "$1").replace(/^(.{2,})(.)\2$/, "$1$2");

interface TemplateQuery {
  text: string;
  ages: Ages | null;
  /** A group's name in the reader's words, which is searched too. */
  groupName: (category: Category) => string;
}

/**
 * The goals in which every typed word begins a word. Steps are searched only when no title, keyword
 * or group matches, since "read" or "play" is in a step of nearly every goal.
 */
export function searchTemplates({ text, ages, groupName }: TemplateQuery): Template[] {
  const stems = plainWords(text).map(stemOf);
  const foundIn = (textsOf: (template: Template) => string[]) =>
    allTemplates().filter((template) => {
      if (ages && !suitsAges(template, ages)) return false;
      const words = plainWords(textsOf(template).join(" "));
      return stems.every((stem) => words.some((word) => word.startsWith(stem)));
    });
  const names = (each: Template) => [
    each.title,
    each.picture,
    ...each.keywords,
    groupName(each.category),
  ];
  const named = foundIn(names);
  return named.length > 0
    ? named
    : foundIn((each) => [...names(each), ...each.steps.map(({ title }) => title)]);
}
