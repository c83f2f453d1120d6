import { type Day, LIMITS, reviewTextSchema, textLength, weekReviewId } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, showToast, TextField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { problemText } from "@/src/i18n/problems";
import { REVIEW_DRAFT_PREFIX } from "./weeks";

interface WentWellFormProps {
  weekStart: Day;
}

/** The text lives in the phone's saved drafts, not in the form, so leaving or a restart loses nothing. */
export function WentWellForm({ weekStart }: WentWellFormProps) {
  const { t } = useTranslation();
  const commit = useCommit();
  const reviewId = weekReviewId(weekStart, useViewer().id);
  const savedText = useFamily((data) => data.reviews[reviewId]?.text ?? "");
  const [drafts, setDrafts] = usePref("drafts");
  const draftKey = REVIEW_DRAFT_PREFIX + weekStart;
  const draft = drafts[draftKey];
  const text = typeof draft === "string" ? draft : savedText;
  const cleaned = reviewTextSchema.safeParse(text).data;
  const max = LIMITS.reviewText;

  const keepDraft = (next: string) =>
    setDrafts(({ [draftKey]: _replaced, ...others }) =>
      next === savedText ? others : { ...others, [draftKey]: next },
    );

  function save() {
    if (!commit({ type: "review.write", weekStart, text })) return;
    keepDraft(savedText);
    showToast(t(cleaned ? "review.saved" : "review.removed"));
  }

  return (
    <View style={styles.form}>
      <TextField
        multiline
        label={t("review.field")}
        placeholder={t("review.placeholder")}
        hint={t(text === savedText ? "review.length" : "review.draftKept", {
          length: textLength(text),
          max,
        })}
        error={cleaned === undefined ? problemText({ code: "tooLong", max }) : undefined}
        value={text}
        onChangeText={keepDraft}
        style={styles.field}
      />
      <Button
        label={t("review.save")}
        disabled={cleaned === undefined || cleaned === savedText}
        onPress={save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  field: { maxHeight: 200 },
});
