import { finishedGoals, nextKeepsake } from "@family-trail/core/album";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AlbumCover } from "@/components/album/AlbumCover";
import { AlbumGone } from "@/components/album/AlbumGone";
import { LatestKeepsakes, MOST_ON_PAGE } from "@/components/album/LatestKeepsakes";
import { useAlbum } from "@/components/album/useAlbum";
import { PrintButton } from "@/components/print/PrintButton";
import { TrailReplay } from "@/components/trail/TrailReplay";
import { CardList, Screen, Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import type { RouteProps } from "@/src/navigation/routes";

export function AlbumScreen({ route }: RouteProps<"Album">) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const today = useToday();
  const { member, keepsakes, count } = useAlbum(memberId, MOST_ON_PAGE);
  const next = useFamily((data) => nextKeepsake(data, memberId, today), shallowEqual);
  const finished = useFamily((data) => finishedGoals(data, memberId), shallowEqual);
  if (!member) return <AlbumGone />;

  return (
    <Screen
      scroll={false}
      padded={false}
      title={t("album.title", { name: member.displayName })}
      headerEnd={<PrintButton member={member} />}
    >
      <CardList
        tabIndex={0}
        data={finished}
        renderItem={({ item }) => <TrailReplay goalId={item.id} />}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={2}
        ListHeaderComponent={
          <View style={styles.head}>
            <AlbumCover member={member} place={next ?? keepsakes[0]} />
            <LatestKeepsakes member={member} keepsakes={keepsakes} count={count} next={next} />
            {finished.length > 0 && <Section title={t("album.finished")}>{null}</Section>}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.md },
});
