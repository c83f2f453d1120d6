import type { SceneMarks, Stone } from "@family-trail/core/trail";
import { t } from "i18next";
import { memo, useState } from "react";
import { View } from "react-native";
import { Emoji, Touchable } from "@/components/ui";
import { spoken } from "@/src/i18n/lists";
import { PICTURE_SHARE, type Subject } from "./art/looks";
import { overDisc } from "./placing";
import { PopIn } from "./PopIn";
import type { OnOpen } from "./TrailSheet";
import { stoneLabel } from "./words";

interface StonePictureProps {
  stone: Stone;
  picture: string;
  /** In points. */
  size: number;
  scale: number;
  label: string;
  isNew: boolean;
  onOpen?: OnOpen;
}

const StonePicture = memo(function StonePicture(props: StonePictureProps) {
  const { stone, picture, size, scale, label, isNew, onOpen } = props;
  if (!onOpen && !isNew) {
    // Placed by itself, which spares a small trail a view for each stone.
    const line = {
      start: stone.x * scale - size,
      top: stone.y * scale - size * 0.65,
      width: size * 2,
    };
    return (
      <Emoji testID="mini-stone" size={size} style={{ position: "absolute", ...line }}>
        {picture}
      </Emoji>
    );
  }
  const emoji = <Emoji size={size}>{picture}</Emoji>;
  const content = isNew ? <PopIn>{emoji}</PopIn> : emoji;
  const spot = [overDisc(stone, scale), { paddingBottom: size * 0.1 }];
  return onOpen ? (
    <Touchable
      role="button"
      aria-label={label}
      testID="stone"
      onPress={() => onOpen({ stone: stone.place })}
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

interface StonePicturesProps {
  subject: Subject;
  stones: Stone[];
  marks: SceneMarks;
  scale: number;
  /** Leave out where the whole card is one button. */
  onOpen?: OnOpen;
}

/** The steps' pictures on the stones that are laid. The stones themselves are painted. */
export function StonePictures({ subject, stones, marks, scale, onOpen }: StonePicturesProps) {
  const [fewestSeen, setFewestSeen] = useState(marks.faces.length);
  if (marks.faces.length < fewestSeen) setFewestSeen(marks.faces.length);
  return stones.map((stone, at) => {
    const face = marks.faces[at];
    if (!face) return null;
    const flagged = marks.flags.some(({ place, planted }) => planted && place === stone.place);
    return (
      <StonePicture
        key={stone.place}
        {...{ stone, scale, onOpen }}
        picture={face.picture}
        size={stone.radius * PICTURE_SHARE[subject.look] * scale}
        label={
          onOpen
            ? spoken(stoneLabel(subject, stone.place, face), flagged && t("trail.milestone"))
            : ""
        }
        isNew={at >= fewestSeen}
      />
    );
  });
}
