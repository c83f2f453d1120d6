import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { type DayState, isAllDone } from "./dayState";

interface DayRingProps {
  state: DayState;
  size: number;
  /** The avatar inside, `RING_INSET` smaller than the ring. */
  children: ReactNode;
}

const STROKE = 2.5;
export const RING_INSET = 8;

/** Fills as a day's steps are ticked. A finished or resting day also gets a badge. */
export function DayRing({ state, size, children }: DayRingProps) {
  const palette = usePalette();
  const r = (size - STROKE) / 2;
  const circle = { cx: size / 2, cy: size / 2, r, fill: "none", strokeWidth: STROKE };
  const around = 2 * Math.PI * r;
  const badge = isAllDone(state) ? "check" : state.resting && "moon";
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          {state.total > 0 && <Circle {...circle} stroke={palette.border} />}
          {state.done > 0 && (
            <Circle
              {...circle}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[(around * state.done) / state.total, around]}
            />
          )}
        </Svg>
      </View>
      {children}
      {badge && (
        <View
          style={[
            styles.badge,
            {
              backgroundColor: badge === "check" ? palette.accentStrong : palette.secondary,
              borderColor: palette.page,
            },
          ]}
        >
          <Icon name={badge} size={10} color={palette.page} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  badge: {
    position: "absolute",
    end: -1,
    bottom: -1,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
