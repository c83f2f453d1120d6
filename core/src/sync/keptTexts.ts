/** Notes and reviews merge by last write too, but what loses unseen is kept for its author. */
import { LIMITS } from "../model/limits";
import type { LostText } from "../model/records";

interface TextWrite {
  held: LostText;
  written: LostText;
  hasWon: boolean;
  /** The text that the writer had seen. Without it, they are taken to have seen only their own. */
  replaces: string | null | undefined;
}

function hadSeen({ held, written, replaces }: TextWrite): boolean {
  if (replaces !== undefined) return (replaces ?? "") === held.text;
  return (held.authorId ?? written.authorId) === written.authorId;
}

/** The kept texts after a write. Undefined for none, so that most records have no such field. */
export function lostTextsAfter(
  kept: LostText[] | undefined = [],
  write: TextWrite,
): LostText[] | undefined {
  const { held, written, hasWon, replaces } = write;
  const [winner, loser] = hasWon ? [written, held] : [held, written];
  const isLost = loser.text !== "" && loser.text !== winner.text && !(hasWon && hadSeen(write));
  // A text that is back in use, or that its author has since reworked, needs no keeping.
  const isSettled = ({ text, authorId }: LostText) =>
    text === winner.text ||
    (isLost && text === loser.text) ||
    (text === replaces && authorId === written.authorId);
  return orNone(
    [...kept.filter((lost) => !isSettled(lost)), ...(isLost ? [loser] : [])].slice(
      -LIMITS.lostTexts,
    ),
  );
}

export const withoutText = (kept: LostText[] | undefined = [], authorId: string, at: number) =>
  orNone(kept.filter((lost) => lost.at !== at || (lost.authorId ?? authorId) !== authorId));

const orNone = (texts: LostText[]) => (texts.length > 0 ? texts : undefined);
