import { compareText, type Member, type Rest, restsOf } from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Card, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { endRest, removeRest } from "./planEdits";
import { useEditWithUndo } from "./useEditWithUndo";

interface RestListProps {
  member: Member;
}

export const restRangeWords = ({ from, to }: Pick<Rest, "from" | "to">): string =>
  from === to
    ? formatDay(from)
    : t("today.rest.range", { from: formatDay(from), to: formatDay(to) });

const EARLIER_AT_A_TIME = 5;

/** A member's present and coming rests. Earlier ones are a tap away. */
export function RestList({ member }: RestListProps) {
  const today = useToday();
  const make = useEditWithUndo();
  const textScale = useTextScale();
  const rests = [...useFamily((data) => restsOf(data, member.id))].sort((a, b) =>
    compareText(b.to, a.to),
  );
  const [earlierShown, setEarlierShown] = useState(0);
  const shown = rests.slice(0, rests.filter((rest) => rest.to >= today).length + earlierShown);

  return (
    <>
      {shown.map((rest) => {
        const range = restRangeWords(rest);
        const when = rest.to < today ? "past" : rest.from > today ? "coming" : "now";
        const action = when === "now" ? "end" : "remove";
        return (
          <Card key={rest.id} tinted={when === "now"} style={styles.rest}>
            <View style={[styles.words, { flexBasis: 140 * textScale }]}>
              <RowText title={range} detail={t(`today.rest.${when}`)} />
            </View>
            <Button
              compact
              variant="quiet"
              label={t(`today.rest.${action}`)}
              aria-label={t(`today.rest.${action}Label`, { range })}
              onPress={() =>
                when === "now"
                  ? make(
                      endRest(rest, today),
                      t("today.rest.endedToast", { name: member.displayName }),
                    )
                  : make(removeRest(rest), t("today.rest.removedToast"))
              }
            />
          </Card>
        );
      })}
      {shown.length < rests.length && (
        <Button
          compact
          variant="quiet"
          label={t("today.rest.showEarlier")}
          onPress={() => setEarlierShown(earlierShown + EARLIER_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rest: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 0,
    paddingVertical: spacing.sm,
    paddingEnd: 0,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
});
