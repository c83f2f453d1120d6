import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

export type TourTargetId = "today" | "goals" | "schedule";

interface TourTargetProps {
  id: TourTargetId;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const tourTargets = new Map<TourTargetId, View>();

/** Marks the live control that one of the tour's cards lights up. */
export function TourTarget({ id, children, style }: TourTargetProps) {
  function enlist(view: View) {
    tourTargets.set(id, view);
    return () => void tourTargets.delete(id);
  }
  // Android drops views that only lay out, and those cannot be measured.
  return (
    <View ref={enlist} collapsable={false} style={style}>
      {children}
    </View>
  );
}
