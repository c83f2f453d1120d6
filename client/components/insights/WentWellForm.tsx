import { type Day, LIMITS, mondayOf, reviewTextSchema, textLength } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, showToast, TextField } from "@/components/ui";
import { weekInWords } from "@/components/ui/WeekStepper";
import { spacing } from "@/constants/theme";
import { useCommit } from "@/hooks/useCommit";
import { useDelivery } from "@/hooks/useDelivery";
import { formatWeek } from "@/src/i18n/dates";
import { problemText } from "@/src/i18n/problems";
import { useReviewDraft } from "./useReviewDraft";

interface WentWellFormProps {
  weekStart: Day;
  today: Day;
  onChangeWeek: (weekStart: Day) => void;
}

export function WentWellForm({ weekStart, today, onChangeWeek }: WentWellFormProps) {
  const { t } = useTranslation();
  const commit = useCommit();
  const delivery = useDelivery();
  const { text, savedText, replaces, setText, otherDraftWeeks } = useReviewDraft(weekStart);
  const cleaned = reviewTextSchema.safeParse(text).data;
  const max = LIMITS.reviewText;
  const thisWeek = mondayOf(today);
  const offersThisWeek = weekStart !== thisWeek && !text && !otherDraftWeeks.includes(thisWeek);

  async function save() {
    if (!commit({ type: "review.write", weekStart, text, replaces })) return;
    setText(savedText);
    const outcome = await delivery();
    if (outcome !== "refused") showToast(t(`review.${cleaned ? "saved" : "removed"}.${outcome}`));
  }

  return (
    <View style={styles.form}>
      <TextField
        multiline
        label={t("review.field", {
          week: weekInWords(weekStart, today).toLowerCase(),
          days: formatWeek(weekStart, today),
        })}
        placeholder={t("review.placeholder")}
        hint={t(text === savedText ? "review.length" : "review.draftKept", {
          length: textLength(text),
          max,
        })}
        error={cleaned === undefined ? problemText({ code: "tooLong", max }) : undefined}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <Button
        label={t("review.save")}
        disabled={cleaned === undefined || cleaned === savedText}
        onPress={save}
      />
      {offersThisWeek && (
        <Button
          compact
          variant="quiet"
          label={t("review.writeThisWeek")}
          onPress={() => onChangeWeek(thisWeek)}
        />
      )}
      {otherDraftWeeks.map((week) => (
        <Button
          key={week}
          compact
          variant="quiet"
          icon="edit-3"
          label={t("review.otherDraft", { days: formatWeek(week, today) })}
          onPress={() => onChangeWeek(week)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  field: { maxHeight: 200 },
});
