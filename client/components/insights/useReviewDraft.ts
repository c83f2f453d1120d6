import { type Day, weekReviewId } from "@family-trail/core";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";

const TEXT = "review:";
/** The saved entry that a draft was started on. */
const BASE = "reviewBase:";

/** The text lives in the phone's saved drafts, not in a form, so leaving or a restart loses nothing. */
export function useReviewDraft(weekStart: Day) {
  const reviewId = weekReviewId(weekStart, useViewer().id);
  const savedText = useFamily((data) => data.reviews[reviewId]?.text ?? "");
  const [drafts, setDrafts] = usePref("drafts");
  const [textKey, baseKey] = [TEXT + weekStart, BASE + weekStart];
  const orSaved = (draft: unknown) => (typeof draft === "string" ? draft : savedText);
  const replaces = orSaved(drafts[baseKey]);

  const setText = (text: string) =>
    setDrafts(({ [textKey]: _text, [baseKey]: _base, ...others }) =>
      text === savedText ? others : { ...others, [textKey]: text, [baseKey]: replaces },
    );
  const otherDraftWeeks = Object.keys(drafts)
    .filter((key) => key.startsWith(TEXT) && key !== textKey)
    .map((key) => key.slice(TEXT.length))
    .sort();
  return { text: orSaved(drafts[textKey]), savedText, replaces, setText, otherDraftWeeks };
}
