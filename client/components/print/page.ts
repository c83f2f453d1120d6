import { t } from "i18next";
import { markup, type Markup } from "./markup";

export const PRINT_INK = { black: "#1f2937", grey: "#4b5563", rule: "#b6bcc6", white: "#ffffff" };

export interface Page {
  title: string;
  subtitle: string;
  /** Stands before the title. */
  emblem?: Markup;
  body: Markup;
  footer: string;
  /** Rules for the body. Lengths are in `cqw`, hundredths of the page's width. */
  style: Markup;
}

/** At most `most` lines, of which the last says how many were left out. */
export function shortList(items: Markup[], most: number): Markup {
  const more = markup`${t("album.print.more", { count: items.length - most + 1 })}`;
  const lines = items.length > most ? [...items.slice(0, most - 1), more] : items;
  return markup`<ul>${lines.map((line) => markup`<li>${line}</li>`)}</ul>`;
}

/**
 * One sheet of paper. It is as wide as the margins allow and 1.28 times as high, which is just
 * under the shape of Letter and well under that of A4, and nothing in it can start a second page.
 */
export const pageHtml = ({ title, subtitle, emblem, body, footer, style }: Page, fontUrl: string) =>
  markup`<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  @font-face { font-family: Nunito; font-weight: 700; src: url(${fontUrl}); }
  @page { size: portrait; margin: 12mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; min-height: 0; }
  body { container-type: inline-size; color: ${PRINT_INK.black}; overflow-wrap: anywhere; }
  article { display: flex; flex-direction: column; gap: 1.6cqw; height: 128cqw; overflow: hidden;
    font: 700 2cqw/1.25 Nunito, sans-serif; }
  header { display: flex; flex: none; align-items: center; gap: 2cqw; }
  header svg { flex: none; width: 13cqw; height: 13cqw; }
  h1 { font-size: ${title.length > 32 ? 3.4 : 5}cqw; line-height: 1.15; }
  h1 + p { font-size: 2.4cqw; }
  main { flex: 1; }
  svg { display: block; }
  b { font-weight: normal; white-space: nowrap; }
  li { display: flex; align-items: center; gap: 1cqw; font-size: 1.8cqw; }
  li b { flex: none; max-width: 6cqw; overflow: hidden; font-size: 2.4cqw; }
  li p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  footer { flex: none; font-size: 1.8cqw; line-height: 1.4; text-align: center; }
  ${style}
</style>
<article>
  <header>${emblem}<div><h1 dir="auto">${title}</h1><p>${subtitle}</p></div></header>
  <main>${body}</main>
  <footer>${footer}</footer>
</article>`.source;
