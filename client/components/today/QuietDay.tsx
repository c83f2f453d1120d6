import { type Day, restOn } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Emoji, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { useRows } from "./useAgenda";

interface QuietDayProps {
  memberId: string;
  day: Day;
}

/** Stands in for the rows of a member who has none: a rest day, or simply a free one. */
export function QuietDay({ memberId, day }: QuietDayProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isViewer = useViewer().id === memberId;
  const name = useFamily((data) => data.members[memberId]?.displayName);
  const rest = useFamily((data) => restOn(data, memberId, day));
  const hasStillOpen = useRows("stillOpen", { memberId, day: today }).length > 0;
  const words = rest
    ? {
        title:
          isViewer || day !== today ? t("today.empty.restDay") : t("today.empty.resting", { name }),
        detail:
          rest.to > day
            ? t("today.empty.restUntil", { day: formatDay(rest.to, "long") })
            : t("today.empty.restMessage"),
      }
    : {
        title: t(day === today ? "today.empty.freeToday" : "today.empty.freeDay"),
        detail: day < today || hasStillOpen ? undefined : t("today.empty.freeMessage"),
      };
  return (
    <Card style={styles.card}>
      <Emoji size={40}>{rest ? "🛌" : "🪁"}</Emoji>
      <RowText {...words} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
});
