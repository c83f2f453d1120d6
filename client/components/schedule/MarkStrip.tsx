import type { DayMark, WeekMarks } from "@family-trail/core";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { blend } from "@/components/trail/art/colour";
import { sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface MarkStripProps {
  marks: WeekMarks;
  color: string;
  cellWidth: number;
}

// Each shape starts from the middle of its cell.
const CIRCLE = "m-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0";
const HALF = "m0-9a9 9 0 0 0 0 18z";
const CHECK = "m-4 .3l2.8 2.9 5.2-6";
const ARROW = "m-5 0h10m-4-4l4 4-4 4";
const DASH = "m-4 0h8";
const MOON = "m5.5 1.5a5.8 5.8 0 1 1-7-7a5 5 0 0 0 7 7z";

/** A week's marks, told apart by shape. Marks that share a pen are one path. */
export function MarkStrip({ marks, color, cellWidth }: MarkStripProps) {
  const palette = usePalette();
  const ink = palette.isDark ? blend(color, palette.onMember, 0.45) : color;
  const pens: [Partial<Record<DayMark, string>>, object][] = [
    [{ done: CIRCLE, partly: HALF }, { fill: ink }],
    [{ done: CIRCLE, partly: CIRCLE, open: CIRCLE }, { stroke: ink }],
    [{ offered: CIRCLE }, { stroke: ink, strokeDasharray: "0.1 4.6" }],
    [{ done: CHECK }, { stroke: palette.page }],
    [
      { moved: ARROW, skipped: DASH, resting: MOON },
      { stroke: palette.outline, strokeWidth: 1.5 },
    ],
  ];
  return (
    <Svg aria-hidden width={7 * cellWidth} height={sizes.touch} style={styles.strip}>
      {pens.map(([shapes, pen], key) => {
        const d = marks
          .map(
            (mark, index) =>
              mark &&
              shapes[mark] &&
              `M${(index + 0.5) * cellWidth} ${sizes.touch / 2}${shapes[mark]}`,
          )
          .join("");
        return d ? (
          <Path
            key={key}
            d={d}
            fill="none"
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...pen}
          />
        ) : null;
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  strip: { position: "absolute", pointerEvents: "none" },
});
