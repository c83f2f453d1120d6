import { memo } from "react";
import { View } from "react-native";
import { Painting } from "@/components/trail/art/Painting";
import { usePalette } from "@/hooks/usePalette";
import { KEEPSAKE_SIDE, paintKeepsake, paintSilhouette, type KeepsakeLook } from "./art/keepsake";

interface KeepsakePictureProps extends KeepsakeLook {
  size: number;
  /** Shows only its shape. */
  unfound?: boolean;
}

/** Decoration only: its name is always written beside it. */
export const KeepsakePicture = memo(function KeepsakePicture({
  size,
  unfound,
  ...look
}: KeepsakePictureProps) {
  const palette = usePalette();
  const drawing = unfound ? paintSilhouette(look, palette.paperShade) : paintKeepsake(look);
  return (
    <View style={{ width: size, height: size }}>
      <Painting
        drawing={drawing}
        night={palette.isDark}
        width={KEEPSAKE_SIDE}
        height={KEEPSAKE_SIDE}
        scale={size / KEEPSAKE_SIDE}
      />
    </View>
  );
});
