import {
  childrenOf,
  goalProgress,
  goalsOf,
  type GoalStatus,
  type Member,
} from "@family-trail/core";
import { isUnderWay } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { MiniTrail } from "@/components/trail/MiniTrail";
import { AppText, CardList, EmptyState, IconButton, MemberAvatar } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { ArchivedGoals } from "./ArchivedGoals";
import { FinishedShelf } from "./FinishedShelf";
import { GoalCard } from "./GoalCard";

export type GoalView = "cards" | "trails";

interface GoalListProps {
  view: GoalView;
  /** Leave out for those who may not plan. */
  onAdd?: (child?: Member) => void;
  /** Shown above the goals, once there are some. */
  header?: ReactElement;
}

type Item = { key: string; child: Member; idle: boolean } | { key: string; goalId: string };

function NoGoals({ hasChildren, onAdd }: { hasChildren: boolean } & Pick<GoalListProps, "onAdd">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!onAdd)
    return (
      <EmptyState
        icon="map"
        title={t("goals.empty.noGoals")}
        message={t("goals.empty.noGoalsForChild")}
      />
    );
  return hasChildren ? (
    <EmptyState
      icon="map"
      title={t("goals.empty.noGoals")}
      message={t("goals.empty.noGoalsMessage")}
      action={{ label: t("goals.empty.plan"), onPress: () => onAdd() }}
    />
  ) : (
    <EmptyState
      icon="user-plus"
      title={t("goals.empty.noChildren")}
      message={t("goals.empty.noChildrenMessage")}
      action={{
        label: t("goals.empty.addChild"),
        onPress: () => navigation.navigate("MemberEditor"),
      }}
    />
  );
}

/** Each child's goals under their name, then the finished ones. It scrolls by itself. */
export function GoalList({ view, onAdd, header }: GoalListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useViewer().id;
  const isViewer = ({ id }: Member) => Number(id === viewerId);
  // A child finds their own goals first.
  const children = [...useFamily(childrenOf)].sort((a, b) => isViewer(b) - isViewer(a));
  const goals = useFamily(goalsOf);
  const statuses = useFamily(
    (data) => goalsOf(data).map(({ id }) => goalProgress(data, id).status),
    shallowEqual,
  );
  const today = useToday();
  const underWay = useFamily(
    (data) => goalsOf(data).filter(({ id }) => isUnderWay(data, id, today)),
    shallowEqual,
  );
  const thoseThatAre = (status: GoalStatus) => goals.filter((_, at) => statuses[at] === status);
  const finished = thoseThatAre("completed")
    .map(({ id }) => id)
    .reverse();
  const archived = view === "cards" ? thoseThatAre("archived").map(({ id }) => id) : [];

  const items = children.flatMap((child): Item[] => {
    const own = underWay.filter(({ childId }) => childId === child.id);
    return [
      { key: child.id, child, idle: own.length === 0 },
      ...own.map(({ id }) => ({ key: id, goalId: id })),
    ];
  });

  function renderItem({ item }: { item: Item }) {
    if ("goalId" in item)
      return view === "cards" ? (
        <GoalCard goalId={item.goalId} />
      ) : (
        <MiniTrail goalId={item.goalId} />
      );
    const { child, idle } = item;
    return (
      <View>
        <View style={styles.member}>
          <MemberAvatar memberId={child.id} size={32} />
          <AppText variant="heading" role="heading" style={styles.name}>
            {child.displayName}
          </AppText>
          <IconButton
            icon="book-open"
            label={t("album.title", { name: child.displayName })}
            onPress={() => navigation.navigate("Album", { memberId: child.id })}
          />
          {onAdd && (
            <IconButton
              icon="plus"
              variant="tinted"
              label={t("goals.addFor", { name: child.displayName })}
              onPress={() => onAdd(child)}
            />
          )}
        </View>
        {idle && <AppText tone="secondary">{t("goals.empty.noneUnderWay")}</AppText>}
      </View>
    );
  }

  return (
    <CardList
      tabIndex={0}
      data={goals.length > 0 ? items : []}
      extraData={view}
      renderItem={renderItem}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={2}
      ListHeaderComponent={goals.length > 0 ? header : null}
      ListEmptyComponent={<NoGoals hasChildren={children.length > 0} onAdd={onAdd} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {finished.length > 0 && <FinishedShelf goalIds={finished} />}
          {archived.length > 0 && <ArchivedGoals goalIds={archived} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  member: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flex: 1 },
  footer: { gap: spacing.lg, paddingTop: spacing.md },
});
