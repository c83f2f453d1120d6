import type { Look } from "@family-trail/core";
import type { FoundKeepsake, NextKeepsake } from "@family-trail/core/album";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Touchable } from "@/components/ui";
import type { TouchableProps } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { formatDay } from "@/src/i18n/dates";
import { KeepsakePicture } from "./KeepsakePicture";

const PICTURE_SIZE = 72;

interface TileProps extends Omit<TouchableProps, "role"> {
  name: string;
  detail: string;
  children: ReactNode;
}

function Tile({ name, detail, children, style, ...button }: TileProps) {
  return (
    <Touchable {...button} role="button" style={[styles.tile, style]}>
      {children}
      <AppText variant="label" center style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" tone="secondary" center>
        {detail}
      </AppText>
    </Touchable>
  );
}

interface KeepsakeTileProps {
  keepsake: FoundKeepsake;
  onOpen: (keepsake: FoundKeepsake) => void;
}

export const KeepsakeTile = memo(function KeepsakeTile({ keepsake, onOpen }: KeepsakeTileProps) {
  const { paper } = usePalette();
  const name = t(`album.names.${keepsake.kind}`);
  return (
    <Tile
      testID="keepsake"
      name={name}
      detail={formatDay(keepsake.day, "dayMonth")}
      aria-label={t("album.keepsakes.spoken", {
        keepsake: name,
        day: formatDay(keepsake.day, "full"),
      })}
      onPress={() => onOpen(keepsake)}
      style={{ backgroundColor: paper, borderColor: paper }}
    >
      <KeepsakePicture {...keepsake} size={PICTURE_SIZE} />
    </Tile>
  );
});

/** An empty place in the album, which leads to the trail that will fill it. */
export function NextKeepsakeTile({ keepsake, look }: { keepsake: NextKeepsake; look: Look }) {
  const navigation = useNavigation();
  const { paperShade } = usePalette();
  const { goalId, stonesLeft } = keepsake;
  const title = useFamily((data) => data.goals[goalId]?.title);
  const stones = t("album.keepsakes.stones", { count: stonesLeft, context: look });
  return (
    <Tile
      name={t("album.keepsakes.next")}
      detail={stones}
      aria-label={t("album.keepsakes.nextSpoken", { stones, title })}
      onPress={() => navigation.navigate("GoalDetail", { goalId })}
      style={[styles.unfound, { borderColor: paperShade }]}
    >
      <KeepsakePicture {...keepsake} size={PICTURE_SIZE} unfound />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  unfound: { borderStyle: "dashed" },
  name: { marginTop: 2 },
});
