import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface PhotoProps {
  uri: string;
}

/** Fills its parent. It is cached in memory only, so a wipe leaves no copy on the disk. */
export function Photo({ uri }: PhotoProps) {
  return <Image source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}
