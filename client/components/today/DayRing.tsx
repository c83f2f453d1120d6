import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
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
  // From the top, clockwise.
  const d = `M${size / 2} ${STROKE / 2}a${r} ${r} 0 0 1 0 ${2 * r}a${r} ${r} 0 0 1 0 ${-2 * r}`;
  const circle = { d, fill: "none", strokeWidth: STROKE };
  const around = 2 * Math.PI * r;
  const badge = isAllDone(state) ? "check" : state.resting && "moon";
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.behind}>
        {state.total > 0 && <Path {...circle} stroke={palette.border} />}
        {state.done > 0 && (
          <Path
            {...circle}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[(around * state.done) / state.total, around]}
          />
        )}
      </Svg>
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
  behind: { position: "absolute" },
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
