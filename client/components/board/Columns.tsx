import type { Day, Member } from "@family-trail/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { AsChild } from "@/hooks/useFamily";
import { ChildColumn } from "./ChildColumn";
import type { Arrangement } from "./childDay";
import { noteUse } from "./idleness";

interface ColumnsProps {
  header: ReactNode;
  shown: Member[];
  arrangement: Arrangement;
  remindedDay?: Day;
  /** Of each column. */
  width: number;
  foldsTheRest?: boolean;
}

/** Hears of each touch and leaves it to whatever was touched. */
function noteTouch() {
  noteUse();
  return false;
}

/** The page that child view and the board share. Inside each column, its child is the viewer. */
export function Columns({ header, shown, foldsTheRest = false, ...column }: ColumnsProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = {
    paddingTop: top,
    paddingBottom: Math.max(bottom, spacing.md),
    paddingLeft: left,
    paddingRight: right,
  };
  const width = shown.length * (column.width + spacing.gutter) + spacing.gutter;
  return (
    <View
      onStartShouldSetResponderCapture={noteTouch}
      onFocus={noteUse}
      style={[styles.page, safe]}
    >
      <View style={{ width }}>{header}</View>
      <View style={styles.columns}>
        {shown.map(({ id }) => (
          <AsChild key={id} value={id}>
            <ChildColumn {...column} named={shown.length > 1} foldsTheRest={foldsTheRest} />
          </AsChild>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  columns: { flex: 1, flexDirection: "row", gap: spacing.gutter, paddingTop: spacing.xs },
});
