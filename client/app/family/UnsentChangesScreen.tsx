import { useTranslation } from "react-i18next";
import { ParkedCard } from "@/components/sync/ParkedCard";
import { Button, CardList, confirm, EmptyState, Notice, Screen } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { syncNow } from "@/src/services/sync";
import { parkedDiscarded } from "@/src/store/localCopy";
import { selectParked, selectQueuedCount } from "@/src/store/selectors";

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const parked = useAppSelector(selectParked);
  const queued = useAppSelector(selectQueuedCount);

  async function discardAll() {
    const isSure = await confirm({
      title: t("sync.unsent.discardAllQuestion", { total: parked.length }),
      message: t("sync.unsent.discardAllMessage"),
      confirmLabel: t("sync.unsent.discard"),
      danger: true,
    });
    if (isSure) dispatch(parkedDiscarded(parked.map(({ change }) => change.id)));
  }

  const waiting = (
    <Notice
      icon="upload-cloud"
      text={t("sync.unsent.waiting", { count: queued })}
      action={{ label: t("sync.unsent.sendNow"), onPress: () => void syncNow() }}
    />
  );
  const allSent = (
    <EmptyState icon="check" title={t("sync.unsent.none")} message={t("sync.unsent.noneMessage")} />
  );
  return (
    <Screen title={t("sync.unsent.title")} scroll={false} padded={false}>
      <CardList
        data={parked}
        keyExtractor={({ change }) => change.id}
        renderItem={({ item }) => <ParkedCard parked={item} />}
        ListHeaderComponent={queued > 0 ? waiting : null}
        ListEmptyComponent={queued > 0 ? null : allSent}
        ListFooterComponent={
          parked.length > 1 ? (
            <Button variant="quiet" label={t("sync.unsent.discardAll")} onPress={discardAll} />
          ) : null
        }
      />
    </Screen>
  );
}
