import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { rowKey } from "@/components/today/agenda";
import { underPartsOfDay, useFolds } from "@/components/today/listItems";
import { QuietDay } from "@/components/today/QuietDay";
import { TrailList } from "@/components/today/TrailList";
import { useRows } from "@/components/today/useAgenda";
import type { Row } from "@/components/today/useTick";
import { AppText, Emoji, Icon, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useToday } from "@/hooks/useToday";
import { CheerOthers } from "./CheerOthers";
import { ChildRow } from "./ChildRow";

interface ChildListProps {
  childId: string;
}

const PART_PICTURES = { morning: "🌅", afternoon: "☀️", evening: "🌙", anyTime: "🌈" };

const drawRow = (row: Row) => <ChildRow key={rowKey(row)} {...row} />;

export function ChildList({ childId }: ChildListProps) {
  const scope = { memberId: childId, day: useToday() };
  const steps = useFamily((data) => data.steps);
  const rows = useRows("day", scope);
  const folds = useFolds(childId, "child", drawRow);
  const items = [
    ...(rows.length > 0
      ? underPartsOfDay(rows, steps, drawRow, PART_PICTURES)
      : [<QuietDay key="quiet" {...scope} />]),
    <TrailsButton key="trails" />,
    ...folds,
    // Last, because it grows whenever someone else finishes a step.
    <CheerOthers key="cheer" childId={childId} today={scope.day} />,
  ];
  return <TrailList {...scope} items={items} />;
}

function TrailsButton() {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <Touchable
      role="button"
      aria-label={t("child.trails")}
      onPress={() => navigation.navigate("ChildTrails")}
      style={[styles.trails, { backgroundColor: palette.tint }]}
    >
      <Emoji size={34}>🗺️</Emoji>
      <AppText variant="heading" tone="accent" style={styles.label}>
        {t("child.trails")}
      </AppText>
      <Icon name="chevron-right" color={palette.accentStrong} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trails: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.lg,
  },
  label: { flex: 1 },
});
