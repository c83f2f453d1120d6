import { type Day, restOn, stillOpenList } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Emoji, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { rangeAround } from "./rest/restWords";
import { useList } from "./useLists";

interface QuietDayProps {
  memberId: string;
  day: Day;
}

/** Says why a member's day holds little or nothing: a rest day, or simply a free one. */
export function QuietDay({ memberId, day }: QuietDayProps) {
  const { t } = useTranslation();
  const today = useToday();
  const largeText = useLargeText();
  const isViewer = useViewer().id === memberId;
  const name = useFamily((data) => data.members[memberId]?.displayName);
  const rest = useFamily((data) => restOn(data, memberId, day));
  const hasStillOpen = useList(stillOpenList, { memberId, day: today }).length > 0;
  const lastDay = rest ? rangeAround(rest, day).to : day;
  const words = rest
    ? {
        title: dotted(
          isViewer || day !== today ? t("today.empty.restDay") : t("today.empty.resting", { name }),
          rest.label,
        ),
        detail:
          lastDay > day
            ? t("today.empty.restUntil", { day: formatDay(lastDay, "long") })
            : t("today.empty.restMessage"),
      }
    : {
        title: t(day === today ? "today.empty.freeToday" : "today.empty.freeDay"),
        detail: day < today || hasStillOpen ? undefined : t("today.empty.freeMessage"),
      };
  return (
    <Card style={styles.card}>
      {!largeText && <Emoji size={40}>{rest ? "🌙" : "🪁"}</Emoji>}
      <RowText {...words} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
});
