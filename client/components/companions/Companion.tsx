import { MEMBER_COLORS } from "@family-trail/core";
import { companionOf, type CompanionId } from "@family-trail/core/album";
import { memo } from "react";
import { View } from "react-native";
import { placed, type Drawing } from "@/components/trail/art/drawing";
import { Painting } from "@/components/trail/art/Painting";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { COMPANION_BOX, paintCompanion, type Pose } from "./art/poses";

interface FigureProps {
  pose?: Pose;
  /** The side of its square, in points. */
  size: number;
}

interface CompanionFigureProps extends FigureProps {
  companion: CompanionId;
  /** Of its scarf and its quilt. */
  color: string;
}

const { side, ground } = COMPANION_BOX;

const framed = weakMapMemoize((companion: CompanionId, pose: Pose, color: string): Drawing =>
  placed(paintCompanion(companion, pose, color), side / 2, ground),
);

/** Decoration only: whatever holds it says what it shows. */
export function CompanionFigure({
  companion,
  color,
  pose = "standing",
  size,
}: CompanionFigureProps) {
  return (
    <View
      testID={`companion-${companion}-${pose}`}
      style={{ width: size, height: size, pointerEvents: "none" }}
    >
      <Painting
        drawing={framed(companion, pose, color)}
        night={usePalette().isDark}
        width={side}
        height={side}
        scale={size / side}
      />
    </View>
  );
}

/** A member's own companion, in their colour. */
export const Companion = memo(function Companion({
  memberId,
  ...figure
}: FigureProps & { memberId: string }) {
  const companion = useFamily((data) => companionOf(data, memberId));
  const color = useFamily((data) => data.members[memberId]?.color ?? MEMBER_COLORS[0]);
  return <CompanionFigure companion={companion} color={color} {...figure} />;
});
