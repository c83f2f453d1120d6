import { memo, type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, {
  Defs,
  LinearGradient,
  Path,
  type PathProps,
  RadialGradient,
  Stop,
} from "react-native-svg";
import { atHour, type Coat, type Drawing, type Layer } from "./drawing";

interface CanvasProps {
  /** In drawing units. */
  width: number;
  height: number;
  /** Points per drawing unit. */
  scale: number;
}

interface PaintingProps extends CanvasProps {
  drawing: Drawing;
  night: boolean;
}

interface LayeredPaintingProps extends CanvasProps {
  layers: Layer[];
  night: boolean;
}

const gradientName = ({ halo, fade, colour }: Coat) =>
  halo || fade ? `${colour}${fade ?? ""}`.replaceAll("#", "") : null;

function Gradient({ id, part: { colour, fade } }: { id: string; part: Coat }) {
  if (!fade) {
    return (
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={colour} stopOpacity={0.62} />
        <Stop offset={0.4} stopColor={colour} stopOpacity={0.22} />
        <Stop offset={1} stopColor={colour} stopOpacity={0} />
      </RadialGradient>
    );
  }
  const clear = fade === "clear";
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={colour} />
      <Stop offset={1} stopColor={clear ? colour : fade} stopOpacity={clear ? 0 : 1} />
    </LinearGradient>
  );
}

function brushOf({ line, opacity }: Coat, ink: string): PathProps {
  if (!line) return { fill: ink, fillOpacity: opacity };
  return {
    fill: "none",
    stroke: ink,
    strokeWidth: line,
    strokeOpacity: opacity,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };
}

/** One SVG node for each coat. */
function Coats({ paint, night }: { paint: Layer; night: boolean }) {
  // In a browser all pictures share one space of ids.
  const prefix = useId().replace(/\W/g, "");
  const coats = atHour(paint(), night);
  const gradients = new Map(coats.filter(gradientName).map((part) => [gradientName(part), part]));
  return (
    <>
      {gradients.size > 0 && (
        <Defs>
          {[...gradients].map(([name, part]) => (
            <Gradient key={name} id={prefix + name} part={part} />
          ))}
        </Defs>
      )}
      {coats.map((part, index) => {
        const gradient = gradientName(part);
        const ink = gradient ? `url(#${prefix}${gradient})` : part.colour;
        return <Path key={index} d={part.outline} {...brushOf(part, ink)} />;
      })}
    </>
  );
}

/** It is decoration: touches and screen readers pass it by. */
function Canvas({ width, height, scale, children }: CanvasProps & { children: ReactNode }) {
  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.picture}
    >
      {children}
    </Svg>
  );
}

export const Painting = memo(function Painting({ drawing, night, ...canvas }: PaintingProps) {
  return (
    <Canvas {...canvas}>
      <Coats paint={() => drawing} night={night} />
    </Canvas>
  );
});

/** Each layer is worked out in its own component, so React can give way to a frame between two. */
export const LayeredPainting = memo(function LayeredPainting(props: LayeredPaintingProps) {
  const { layers, night, ...canvas } = props;
  return (
    <Canvas {...canvas}>
      {layers.map((paint, depth) => (
        <Coats key={depth} paint={paint} night={night} />
      ))}
    </Canvas>
  );
});

const styles = StyleSheet.create({
  picture: { position: "absolute", pointerEvents: "none" },
});
