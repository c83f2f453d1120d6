import { memoByKey } from "../memo";
import { CATEGORIES, type Category } from "../model/values";
import feelings from "./feelings.json";
import health from "./health.json";
import helping from "./helping.json";
import independence from "./independence.json";
import learning from "./learning.json";
import making from "./making.json";
import money from "./money.json";
import responsibility from "./responsibility.json";
import safety from "./safety.json";
import { type Template, templateSchema } from "./template";

const FILES: Record<Category, unknown> = {
  safety,
  learning,
  independence,
  making,
  health,
  feelings,
  responsibility,
  helping,
  money,
};

/** Read on first use, so that a launch does not pay for it. */
export const templatesIn = memoByKey((category: Category): Template[] =>
  templateSchema.array().parse(FILES[category]),
);

export const allTemplates = (): Template[] => CATEGORIES.flatMap(templatesIn);

export const templateById = (id: string): Template | undefined =>
  allTemplates().find((template) => template.id === id);
