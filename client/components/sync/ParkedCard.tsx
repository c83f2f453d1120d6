import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, confirm, showToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { wordRefusal } from "@/src/i18n/refusals";
import { retryParked } from "@/src/store/commitDrafts";
import { type Parked, parkedDiscarded } from "@/src/store/localCopy";
import { describeChange, typedTextOf } from "./describeChange";

interface ParkedCardProps {
  parked: Parked;
}

export function ParkedCard({ parked: { change, refusal } }: ParkedCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = useFamily((data) => describeChange(change, data));
  const typed = typedTextOf(change);

  function retry() {
    const again = dispatch(retryParked(change));
    showToast(again ? wordRefusal(again) : t("sync.unsent.retried"));
  }

  async function discard() {
    const isSure = await confirm({
      title: t("sync.unsent.discardQuestion"),
      message: title,
      confirmLabel: t("sync.unsent.discard"),
      danger: true,
    });
    if (isSure) dispatch(parkedDiscarded([change.id]));
  }

  const named = (action: string) => t("sync.changeOf", { action, subject: title });
  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatDay("date" in change ? change.date : change.day, "long")}
        </AppText>
      </View>
      {!!typed && <AppText selectable>{typed}</AppText>}
      <AppText tone="secondary">{wordRefusal(refusal)}</AppText>
      <View style={styles.actions}>
        <Button
          compact
          variant="quiet"
          label={t("sync.unsent.discard")}
          aria-label={named(t("sync.unsent.discard"))}
          onPress={discard}
        />
        <Button
          compact
          variant="secondary"
          label={t("sync.tryAgain")}
          aria-label={named(t("sync.tryAgain"))}
          onPress={retry}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
