import { CATEGORIES, type Category } from "../model/values";
import feelings from "./feelings.json" with { type: "json" };
import health from "./health.json" with { type: "json" };
import helping from "./helping.json" with { type: "json" };
import independence from "./independence.json" with { type: "json" };
import learning from "./learning.json" with { type: "json" };
import making from "./making.json" with { type: "json" };
import money from "./money.json" with { type: "json" };
import responsibility from "./responsibility.json" with { type: "json" };
import safety from "./safety.json" with { type: "json" };
import type { Template } from "./template";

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

/** A test holds the files to `templateSchema`, so that no phone has to. */
export const templatesIn = (category: Category) => FILES[category] as Template[];

export const allTemplates = (): Template[] => CATEGORIES.flatMap(templatesIn);

export const templateById = (id: string): Template | undefined =>
  allTemplates().find((template) => template.id === id);
