import { Image, StyleSheet } from "react-native";
import type { PhotoProps } from "./Photo";

/** A browser shows a data address by itself, which keeps expo-image out of the web build. */
export function Photo({ uri }: PhotoProps) {
  return <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />;
}
