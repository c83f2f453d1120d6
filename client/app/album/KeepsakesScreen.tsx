import { groupBy, monthOf } from "@family-trail/core";
import { keepsakeKey, type FoundKeepsake } from "@family-trail/core/album";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlbumGone } from "@/components/album/AlbumGone";
import { TileGrid, useTileColumns } from "@/components/album/TileGrid";
import { useAlbum } from "@/components/album/useAlbum";
import { KeepsakeSheet } from "@/components/keepsakes/KeepsakeSheet";
import { KeepsakeTile } from "@/components/keepsakes/KeepsakeTile";
import { CardList, Screen, Section } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { formatDay } from "@/src/i18n/dates";
import type { RouteProps } from "@/src/navigation/routes";

interface Row {
  key: string;
  /** The month, on its first row. */
  month: string | null;
  keepsakes: FoundKeepsake[];
}

/** How many more are worked out each time that the list nears its end. */
const BATCH = 60;

const rowsByMonth = (keepsakes: FoundKeepsake[], columns: number): Row[] =>
  [...groupBy(keepsakes, ({ day }) => monthOf(day))].flatMap(([month, ofMonth]) =>
    Array.from({ length: Math.ceil(ofMonth.length / columns) }, (_, row) => ({
      key: `${month}/${row}`,
      month: row === 0 ? month : null,
      keepsakes: ofMonth.slice(row * columns, (row + 1) * columns),
    })),
  );

const RowGap = () => <View style={styles.gap} />;

/** Every keepsake that a child has found, newest first. Only the rows near the view are drawn. */
export function KeepsakesScreen({ route }: RouteProps<"Keepsakes">) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(BATCH);
  const { member, keepsakes, count } = useAlbum(route.params.memberId, wanted);
  const columns = useTileColumns();
  const rows = useMemo(() => rowsByMonth(keepsakes, columns), [keepsakes, columns]);
  const [opened, setOpened] = useState<FoundKeepsake | null>(null);
  if (!member) return <AlbumGone />;

  function renderRow({ item }: { item: Row }) {
    const tiles = (
      <TileGrid>
        {item.keepsakes.map((keepsake) => (
          <KeepsakeTile key={keepsakeKey(keepsake)} keepsake={keepsake} onOpen={setOpened} />
        ))}
      </TileGrid>
    );
    return item.month ? (
      <Section title={formatDay(`${item.month}-01`, "month")}>{tiles}</Section>
    ) : (
      tiles
    );
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      title={t("album.keepsakes.titleFor", { name: member.displayName })}
      subtitle={t("album.keepsakes.count", { count })}
    >
      <CardList
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        ItemSeparatorComponent={RowGap}
        onEndReached={() => setWanted(keepsakes.length + BATCH)}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
      />
      {opened && (
        <KeepsakeSheet keepsake={opened} member={member} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
});
