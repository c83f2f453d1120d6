import { type Goal, isAdult, type Step } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, confirm, showToast } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useViewer } from "@/hooks/useFamily";
import { wordRefusal } from "@/src/i18n/refusals";
import { retryParked } from "@/src/store/commitDrafts";
import { type Parked, parkedDiscarded, queueReplayed } from "@/src/store/localCopy";
import { selectFamily } from "@/src/store/selectors";
import { CardActions, copyAction } from "./CardActions";
import { deletedSubjectOf, describeChange, describeDay, typedTextOf } from "./describeChange";

interface ParkedCardProps {
  parked: Parked;
}

/** A change that the server refused, with its text and the reason. */
export function ParkedCard({ parked: { change, refusal } }: ParkedCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const mayPlan = isAdult(useViewer());
  const data = useAppSelector(selectFamily);
  const title = describeChange(change, data);
  const typed = typedTextOf(change);
  const deleted = refusal.code === "deleted" && deletedSubjectOf(change, data);

  function retry() {
    const again = dispatch(retryParked(change));
    showToast(again ? wordRefusal(again) : t("sync.unsent.retried"));
  }

  function bringBack(record: Goal | Step) {
    const isBack = commit(
      "goalId" in record
        ? { type: "step.delete", stepId: record.id, deleted: false }
        : { type: "goal.delete", goalId: record.id, deleted: false },
    );
    if (!isBack) return;
    dispatch(queueReplayed());
    showToast(t("sync.unsent.broughtBack", { title: record.title }));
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

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {describeDay(change, data)}
        </AppText>
      </View>
      {!!typed && <AppText selectable>{typed}</AppText>}
      <AppText tone="secondary">
        {deleted ? t("sync.unsent.wasDeleted", { title: deleted.title }) : wordRefusal(refusal)}
      </AppText>
      <CardActions
        subject={title}
        others={[
          { label: t("sync.unsent.discard"), onPress: discard },
          !!typed && copyAction(typed),
        ]}
        main={[
          deleted && mayPlan
            ? { label: t("sync.unsent.bringBack"), onPress: () => bringBack(deleted) }
            : { label: t("sync.tryAgain"), onPress: retry },
        ]}
      />
    </Card>
  );
}
