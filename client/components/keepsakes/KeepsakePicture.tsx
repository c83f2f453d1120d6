import { weakMapMemoize } from "@reduxjs/toolkit";
import { memo } from "react";
import { View } from "react-native";
import { Painting } from "@/components/trail/art/Painting";
import { usePalette } from "@/hooks/usePalette";
import { faded, KEEPSAKE_SIDE, paintKeepsake, type KeepsakeLook } from "./art/keepsake";

interface KeepsakePictureProps extends KeepsakeLook {
  size: number;
  /** Shows it faintly. */
  unfound?: boolean;
}

const painted = weakMapMemoize(
  (kind: KeepsakeLook["kind"], variant: number, land: KeepsakeLook["land"]) =>
    paintKeepsake({ kind, variant, land }),
);

/** Decoration only: its name is always written beside it. */
export const KeepsakePicture = memo(function KeepsakePicture({
  size,
  unfound,
  ...look
}: KeepsakePictureProps) {
  const palette = usePalette();
  const drawing = painted(look.kind, look.variant, look.land);
  return (
    <View style={{ width: size, height: size }}>
      <Painting
        drawing={unfound ? faded(drawing, palette.paperShade) : drawing}
        night={palette.isDark}
        width={KEEPSAKE_SIDE}
        height={KEEPSAKE_SIDE}
        scale={size / KEEPSAKE_SIDE}
      />
    </View>
  );
});
