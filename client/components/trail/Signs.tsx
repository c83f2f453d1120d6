import { type Box, type Flag, type hangBanners } from "@family-trail/core/trail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { FLAG_INK } from "./art/markers";

interface SignProps {
  label: string;
  /** In drawing units. */
  box: Box;
  scale: number;
  children?: ReactNode;
}

/** Lies over a part of the picture, so that a screen reader can find it. */
export function Sign({ label, box: { x, y, width, height }, scale, children }: SignProps) {
  const place = { start: x * scale, top: y * scale, width: width * scale, height: height * scale };
  return (
    <View accessible role="img" aria-label={label} style={[styles.sign, place]}>
      {children}
    </View>
  );
}

type NamedFlag = Flag & { title: string };

interface FlagSignsProps extends ReturnType<typeof hangBanners<NamedFlag>> {
  scale: number;
}

/** The milestones' names: written on banners, and only spoken for pennants. */
export function FlagSigns({ banners, pennants, scale }: FlagSignsProps) {
  const { t } = useTranslation();
  const waitingInk = usePalette().isDark ? FLAG_INK.waitingAtNight : FLAG_INK.waiting;
  const labelOf = ({ planted, title }: NamedFlag) =>
    t(planted ? "trail.flagPlanted" : "trail.flagWaiting", { title });
  return (
    <>
      {banners.map(({ flag, pole, x, y, width, height }) => (
        <Sign
          key={flag.stepId}
          label={labelOf(flag)}
          box={{ x: x + (pole.x === x ? 4 : 9), y, width: width - 13, height }}
          scale={scale}
        >
          <AppText
            variant="label"
            center
            numberOfLines={2}
            allowFontScaling={false}
            style={{
              fontSize: 11.5 * scale,
              lineHeight: 13 * scale,
              color: flag.planted ? FLAG_INK.planted : waitingInk,
            }}
          >
            {flag.title}
          </AppText>
        </Sign>
      ))}
      {pennants.map(({ flag, stone }) => (
        <Sign
          key={flag.stepId}
          label={labelOf(flag)}
          box={{ x: stone.x + stone.radius, y: stone.y - 46, width: 24, height: 38 }}
          scale={scale}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sign: { position: "absolute", justifyContent: "center", pointerEvents: "none" },
});
