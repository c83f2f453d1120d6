import { lookOf } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { MultiTouchable } from "./MultiTouchable";
import { useOpenAsChild } from "./useOpenAsChild";

const VIEWS = ["steps", "oneAtATime", "cheer"] as const;
export type ColumnView = (typeof VIEWS)[number];

const PICTURES = { steps: "✅", oneAtATime: "☝️", cheer: "👏", album: "📒" };

interface ColumnDockProps {
  view: ColumnView;
  onView: (view: ColumnView) => void;
  /** Words under the pictures, where there is room. */
  worded: boolean;
}

/** The pictures at the foot of a column, which stay in one place for a child who cannot read. */
export function ColumnDock({ view, onView, worded }: ColumnDockProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const asChild = useOpenAsChild();
  const child = useViewer();
  const views = VIEWS.filter(
    (each) => each !== "oneAtATime" || each === view || lookOf(child) === "storybook",
  );

  const button = (name: keyof typeof PICTURES, onPress: () => void, chosen?: boolean) => (
    <MultiTouchable
      key={name}
      role={chosen === undefined ? "button" : "radio"}
      aria-label={t(`child.dock.${name}`)}
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.button,
        chosen && { backgroundColor: palette.tint, borderColor: palette.accent },
      ]}
    >
      <Emoji size={20}>{PICTURES[name]}</Emoji>
      {worded && (
        <AppText
          variant="label"
          tone={chosen ? "accent" : "secondary"}
          numberOfLines={1}
          style={styles.word}
        >
          {t(`child.dock.${name}`)}
        </AppText>
      )}
    </MultiTouchable>
  );

  return (
    <View style={[styles.dock, { backgroundColor: palette.muted }]}>
      {views.map((each) => button(each, () => onView(each), each === view))}
      {button(
        "album",
        asChild(() => navigation.navigate("Album", { memberId: child.id })),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: "row", padding: spacing.xs, borderRadius: radii.lg },
  button: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radii.md,
  },
  word: { fontSize: 12, lineHeight: 16 },
});
