/** HTML that `markup` made. Nothing else reaches a page unescaped. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function written(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(written).join("");
  if (!part && part !== 0) return "";
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template in which every string stays text, between tags and in a quoted attribute. */
export const markup = (tags: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(tags.map((tag, index) => tag + written(parts[index])).join(""));
