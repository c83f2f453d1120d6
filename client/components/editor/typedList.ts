import { LIMITS, type StepFields, titleSchema } from "@family-trail/core";
import { type ListLine, readPastedList } from "@family-trail/core/planning";
import { t } from "i18next";
import { suggestPicture } from "./pictures";

export type Titled = Pick<StepFields, "title" | "picture">;

/** Several titles, one a line, which share everything else in the form. */
export interface TypedList {
  text: string;
  lines: ListLine[];
  /** Pictures that were picked by hand, the latest first. */
  chosen: Titled[];
}

export const typedList = (text: string, chosen: Titled[] = []): TypedList => ({
  text,
  lines: readPastedList(text),
  chosen,
});

export const titlesIn = ({ lines, chosen }: TypedList): Titled[] =>
  lines.map(
    ({ title, picture }) =>
      chosen.find((each) => each.title === title) ?? {
        title,
        picture: picture ?? suggestPicture(title),
      },
  );

const QUOTED_LENGTH = 24;

/** What keeps a list from being saved in a goal that has room for so many more steps. */
export function listError({ lines }: TypedList, room: number): string | undefined {
  if (lines.length === 0) return t("editor.several.empty");
  if (lines.length > room) return t("editor.several.tooMany", { room, lines: lines.length });
  const unfit = lines.find(({ title }) => !titleSchema.safeParse(title).success);
  const start = unfit && [...unfit.title].slice(0, QUOTED_LENGTH).join("");
  return start && t("editor.several.tooLong", { start, max: LIMITS.title });
}
