/** The words of a text, in lower case and without accents or punctuation. */
export const plainWords = (text: string): string[] =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .split(/[\s,.:;!?'’"“”()/&+–—-]+/)
    .filter(Boolean);
