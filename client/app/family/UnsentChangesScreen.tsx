import type { Change } from "@family-trail/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeChange, describeDay, typedTextOf } from "@/components/sync/describeChange";
import { LostTextCard } from "@/components/sync/LostTextCard";
import { ParkedCard } from "@/components/sync/ParkedCard";
import {
  Button,
  CardList,
  confirm,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  Section,
  showToast,
} from "@/components/ui";
import { useAppDispatch, useAppSelector, useAppStore } from "@/hooks/useAppStore";
import { useFamily } from "@/hooks/useFamily";
import { syncNow } from "@/src/services/sync";
import { parkedDiscarded } from "@/src/store/localCopy";
import {
  selectConnection,
  selectLostTexts,
  selectParked,
  selectQueue,
} from "@/src/store/selectors";

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const lost = useAppSelector(selectLostTexts);
  const parked = useAppSelector(selectParked);
  const queue = useAppSelector(selectQueue);

  const section = (
    name: "lost" | "parked" | "queued",
    rows: ReactElement[],
    lead?: ReactElement,
  ) =>
    rows.length === 0
      ? []
      : [
          <Section key={name} title={t(`sync.unsent.${name}`)}>
            {lead}
          </Section>,
          ...rows,
        ];
  const items = [
    ...section(
      "lost",
      lost.map((each) => <LostTextCard key={each.at + each.text} offered={each} />),
    ),
    ...section(
      "parked",
      parked.map((each) => <ParkedCard key={each.change.id} parked={each} />),
    ),
    ...(parked.length > 1
      ? [<DiscardAll key="all" ids={parked.map(({ change }) => change.id)} />]
      : []),
    ...section(
      "queued",
      queue.map(({ change }) => <QueuedRow key={change.id} change={change} />),
      <WhyWaiting count={queue.length} />,
    ),
  ];

  return (
    <Screen title={t("sync.unsent.title")} scroll={false} padded={false}>
      <CardList
        data={items}
        renderItem={({ item }) => item}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title={t("sync.unsent.none")}
            message={t("sync.unsent.noneMessage")}
          />
        }
      />
    </Screen>
  );
}

function DiscardAll({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  async function discardAll() {
    const isSure = await confirm({
      title: t("sync.unsent.discardAllQuestion", { total: ids.length }),
      message: t("sync.unsent.discardAllMessage"),
      confirmLabel: t("sync.unsent.discard"),
      danger: true,
    });
    if (isSure) dispatch(parkedDiscarded(ids));
  }
  return <Button variant="quiet" label={t("sync.unsent.discardAll")} onPress={discardAll} />;
}

function WhyWaiting({ count }: { count: number }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const connection = useAppSelector(selectConnection);
  async function sendNow() {
    if (await syncNow()) return;
    showToast(t(`sync.unsent.because.${selectConnection(store.getState())}`));
  }
  return (
    <Notice
      icon="upload-cloud"
      text={`${t("sync.unsent.waiting", { count })} ${t(`sync.unsent.because.${connection}`)}`}
      action={{ label: t("sync.unsent.sendNow"), onPress: sendNow }}
    />
  );
}

function QueuedRow({ change }: { change: Change }) {
  const title = useFamily((data) => describeChange(change, data));
  const day = useFamily((data) => describeDay(change, data));
  const detail = [day, typedTextOf(change)].filter(Boolean).join("\n");
  return <ListRow icon="clock" title={title} detail={detail} />;
}
