import { stoneFace, type Stone } from "@family-trail/core/trail";
import { t } from "i18next";
import { memo, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { Emoji, Touchable } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { INK } from "./art/colour";
import { STONE_SLANT } from "./art/markers";
import { PopIn } from "./PopIn";

interface FilledStoneProps {
  goalId: string;
  stone: Stone;
  scale: number;
  /** Leave out where the whole card is one button. */
  onPress?: (place: number) => void;
}

function labelOf(place: number, face: NonNullable<ReturnType<typeof stoneFace>>): string {
  const name = face.ownerName ?? t("trail.someone");
  const stone = t("trail.stone", {
    place,
    name,
    title: face.title,
    day: formatDay(face.date, "long"),
  });
  return face.cheers ? t("trail.stoneCheered", { stone, count: face.cheers }) : stone;
}

/** A stone's picture and its owner's colour, once earned. Each watches its own tick and no other. */
export const FilledStone = memo(function FilledStone({
  goalId,
  stone,
  scale,
  onPress,
}: FilledStoneProps) {
  const face = useDeferredValue(
    useFamily((data) => stoneFace(data, goalId, stone.place), shallowEqual),
  );
  const [seenEmpty, setSeenEmpty] = useState(!face);
  if (!face) {
    if (!seenEmpty) setSeenEmpty(true);
    return null;
  }

  const size = stone.radius * 2 * scale;
  const spot = [
    styles.spot,
    {
      width: size,
      height: size,
      start: stone.x * scale - size / 2,
      top: stone.y * scale - size / 2,
    },
  ];
  const rim = {
    width: size * 0.96,
    height: size * STONE_SLANT,
    padding: size * 0.055,
    paddingBottom: size * 0.12,
    backgroundColor: face.color ?? INK.slate,
  };
  const Rim = seenEmpty ? PopIn : View;
  const content = (
    <Rim style={[styles.rim, rim]}>
      <View style={styles.face}>
        <Emoji size={size * 0.43}>{face.picture}</Emoji>
      </View>
    </Rim>
  );
  return onPress ? (
    <Touchable
      role="button"
      aria-label={labelOf(stone.place, face)}
      testID="stone"
      onPress={() => onPress(stone.place)}
      style={spot}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="mini-stone" style={spot}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  spot: { position: "absolute", alignItems: "center", justifyContent: "center" },
  rim: { borderRadius: "50%" },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: "50%",
    backgroundColor: INK.white,
  },
});
