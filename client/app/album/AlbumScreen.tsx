import { keepsakesOf, nextKeepsake } from "@family-trail/core/album";
import { useTranslation } from "react-i18next";
import { TileGrid } from "@/components/album/TileGrid";
import { Companion } from "@/components/companions/Companion";
import { KeepsakeTile, NextKeepsakeTile } from "@/components/keepsakes/KeepsakeTile";
import { Screen, Section } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import type { RouteProps } from "@/src/navigation/routes";

export function AlbumScreen({ navigation, route }: RouteProps<"Album">) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const name = useFamily((data) => data.members[memberId]?.displayName);
  const found = useFamily((data) => keepsakesOf(data, memberId).slice(0, 8).reverse());
  const next = useFamily((data) => nextKeepsake(data, memberId));
  const tiles = found.map((keepsake) => (
    <KeepsakeTile
      key={keepsake.goalId + keepsake.place}
      keepsake={keepsake}
      onOpen={({ goalId }) => navigation.navigate("GoalDetail", { goalId })}
    />
  ));
  return (
    <Screen title={t("album.title", { name })}>
      <Companion memberId={memberId} size={160} />
      <Section title={t("album.keepsakes.title")}>
        <TileGrid>
          {next ? [...tiles, <NextKeepsakeTile key="next" keepsake={next} />] : tiles}
        </TileGrid>
      </Section>
    </Screen>
  );
}
