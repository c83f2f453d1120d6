import type { Member } from "@family-trail/core";
import { keepsakeKey, type FoundKeepsake, type NextKeepsake } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeepsakeSheet } from "@/components/keepsakes/KeepsakeSheet";
import { KeepsakeTile, NextKeepsakeTile } from "@/components/keepsakes/KeepsakeTile";
import { AppText, Chip, Section } from "@/components/ui";
import { useLargeText } from "@/hooks/useTextScale";
import { MOST_COLUMNS, TileGrid, useTileColumns } from "./TileGrid";

interface LatestKeepsakesProps {
  member: Member;
  /** Newest first. */
  keepsakes: FoundKeepsake[];
  /** Of all that the child has. */
  count: number;
  next?: NextKeepsake;
}

const ROWS = 3;
export const MOST_ON_PAGE = ROWS * MOST_COLUMNS;

/** The album's open page: the last few in the order found, and a place for the next. */
export function LatestKeepsakes({ member, keepsakes, count, next }: LatestKeepsakesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const [opened, setOpened] = useState<FoundKeepsake | null>(null);
  const shown = keepsakes.slice(0, useTileColumns() * ROWS - (next ? 1 : 0)).reverse();
  const tiles = shown.map((keepsake) => (
    <KeepsakeTile key={keepsakeKey(keepsake)} keepsake={keepsake} onOpen={setOpened} />
  ));
  const look = lookOf(member);
  const showAll = count > shown.length && (
    <Chip
      icon="grid"
      label={t("album.keepsakes.all", { count })}
      aria-label={t("album.keepsakes.allSpoken", { count })}
      onPress={() => navigation.navigate("Keepsakes", { memberId: member.id })}
    />
  );
  return (
    <Section title={t("album.keepsakes.title")} end={!largeText && showAll}>
      {count === 0 && (
        <AppText tone="secondary">{t("album.keepsakes.none", { context: look })}</AppText>
      )}
      <TileGrid>
        {next ? [...tiles, <NextKeepsakeTile key="next" keepsake={next} look={look} />] : tiles}
      </TileGrid>
      {largeText && showAll}
      {opened && (
        <KeepsakeSheet keepsake={opened} member={member} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}
