import { cheerKey, type FamilyData, inboxOf, recentCheers } from "@family-trail/core";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { CheerRow } from "@/components/cheers/CheerRow";
import { useCheerMarks } from "@/components/cheers/useUnreadCheers";
import { CardList, EmptyState, Screen } from "@/components/ui";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import type { RouteProps } from "@/src/navigation/routes";

const RECENT_DAYS = 90;
const SCREENFUL = 15;

export function CheersScreen({ navigation }: RouteProps<"Cheers">) {
  const { t } = useTranslation();
  const viewer = useViewer();
  const today = useToday();
  // Years of older cheers are read only when the recent ones run out.
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const select = useCallback(
    (data: FamilyData) => {
      const recent = hasReachedEnd ? [] : recentCheers(data, viewer, today, RECENT_DAYS);
      return recent.length >= SCREENFUL ? recent : inboxOf(data, viewer);
    },
    [hasReachedEnd, viewer, today],
  );
  const cheers = useFamily(select, shallowEqual);
  const { unreadKeys, markAllRead } = useCheerMarks();

  // A cheer is read as soon as it is shown, but keeps its mark for the rest of this visit.
  const [marked, setMarked] = useState(unreadKeys);
  const arrived = unreadKeys.filter((key) => !marked.includes(key));
  if (arrived.length > 0) setMarked([...marked, ...arrived]);
  useEffect(markAllRead, [markAllRead]);

  return (
    <Screen title={t("cheers.title")} scroll={false} padded={false}>
      <CardList
        tabIndex={0}
        data={cheers}
        extraData={marked}
        onEndReached={() => setHasReachedEnd(true)}
        onEndReachedThreshold={0.5}
        keyExtractor={cheerKey}
        renderItem={({ item }) => (
          <CheerRow cheer={item} unread={marked.includes(cheerKey(item))} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="heart"
            title={t("cheers.empty.title")}
            message={t("cheers.empty.message")}
            action={{ label: t("cheers.empty.action"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
