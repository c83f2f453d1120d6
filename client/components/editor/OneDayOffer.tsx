import { type Day, isOnceStep, type Step } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hasDayChoices, OnlyThisDay } from "@/components/today/OnlyThisDay";
import { Card, ListRow, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";

interface OneDayOfferProps {
  step: Step;
  date: Day;
  onDone: () => void;
}

/** The way from a step's whole plan to one of its days. A once step's form is its only day already. */
export function OneDayOffer({ step, date, onDone }: OneDayOfferProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const hasChoices = useFamily(
    (data) => !isOnceStep(step) && hasDayChoices(data, step, date, today),
  );
  if (!hasChoices) return null;

  const day = formatDay(date, "long");
  return (
    <Card tinted style={styles.card}>
      <ListRow
        icon="calendar"
        title={t("editor.step.onlyThisDay")}
        detail={day}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={step.title}
        subtitle={t("editor.step.onlyOn", { day })}
        onClose={() => setOpen(false)}
      >
        <OnlyThisDay
          stepId={step.id}
          date={date}
          onDone={() => {
            setOpen(false);
            onDone();
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
