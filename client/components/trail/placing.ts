import type { Box, Disc } from "@family-trail/core/trail";
import type { ViewStyle } from "react-native";

/** Lays a view over a part of a picture, with its content in the middle. */
export const overBox = ({ x, y, width, height }: Box, scale: number): ViewStyle => ({
  position: "absolute",
  alignItems: "center",
  justifyContent: "center",
  start: x * scale,
  top: y * scale,
  width: width * scale,
  height: height * scale,
});

export const overDisc = ({ x, y, radius }: Disc, scale: number): ViewStyle =>
  overBox({ x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 }, scale);
