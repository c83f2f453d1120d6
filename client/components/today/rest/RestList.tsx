import {
  compareText,
  type Day,
  endRest,
  endRests,
  type FamilyData,
  groupBy,
  membersOf,
  removeRest,
  type Rest,
  restCovers,
  restEndOf,
  restOn,
  restsOf,
  together,
} from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Card, IconButton, RowText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { dotted, formatList } from "@/src/i18n/lists";
import { useEditWithUndo } from "../useEditWithUndo";
import { rangeAround, rangeWords, repeatWords } from "./restWords";

/** One member's rest, or the equal rests of the whole family, which are changed together. */
export type RestGroup = [Rest, ...Rest[]];

interface RestListProps {
  /** Null is everyone. */
  memberId: string | null;
  onEdit: (group: RestGroup) => void;
}

const EARLIER_AT_A_TIME = 5;

function groupsOf(data: FamilyData, memberId: string | null): RestGroup[] {
  if (memberId) return restsOf(data, memberId).map((rest) => [rest]);
  const members = membersOf(data);
  const alike = groupBy(
    members.flatMap(({ id }) => restsOf(data, id)),
    ({ from, to, repeatWeeks, until, label }) => [from, to, repeatWeeks, until, label].join(),
  );
  return [...alike.values()].flatMap((rests): RestGroup[] => {
    const [first, ...others] = rests;
    const isEveryones = members.every(({ id }) => rests.some((rest) => rest.memberId === id));
    return first && isEveryones ? [[first, ...others]] : rests.map((rest) => [rest]);
  });
}

/** Ends only these rests, and says who rests on for another reason. */
export function useEndOnly() {
  const today = useToday();
  const make = useEditWithUndo();
  return (group: RestGroup) =>
    make(together(group.map((rest) => endRest(rest, today))), (after) => {
      const names = group
        .filter(({ memberId }) => restOn(after, memberId, today))
        .map(({ memberId }) => after.members[memberId]?.displayName ?? "");
      return names.length > 0
        ? t("today.rest.endedButToast", { count: names.length, names: formatList(names) })
        : t("today.rest.endedOnlyToast");
    });
}

export const hasBegun = (rest: Rest, today: Day): boolean =>
  rest.from <= today && today <= restEndOf(rest);

/** The present and coming rests. Earlier ones are a tap away. */
export function RestList({ memberId, onEdit }: RestListProps) {
  const today = useToday();
  const data = useFamily((all) => all);
  const make = useEditWithUndo();
  const endOnly = useEndOnly();
  const textScale = useTextScale();
  const [earlierShown, setEarlierShown] = useState(0);
  const groups = groupsOf(data, memberId).sort(([a], [b]) => compareText(a.from, b.from));
  const earlier = groups.filter(([rest]) => restEndOf(rest) < today).reverse();
  const shown = [
    ...groups.filter((group) => !earlier.includes(group)),
    ...earlier.slice(0, earlierShown),
  ];

  function endAllOf(id: string) {
    const name = data.members[id]?.displayName;
    const repeated = restsOf(data, id).some((rest) => rest.repeatWeeks && hasBegun(rest, today));
    const said = repeated ? "today.rest.endedRepeatToast" : "today.rest.endedToast";
    make(endRests(data, id, today), t(said, { name }));
  }

  function drawGroup(group: RestGroup) {
    const [rest] = group;
    const isEveryones = group.length > 1;
    const who = isEveryones ? t("today.everyone") : data.members[rest.memberId]?.displayName;
    const range = rangeWords(rangeAround(rest, today));
    const action = hasBegun(rest, today) ? "end" : "remove";
    const act = {
      end: () => (isEveryones ? endOnly(group) : endAllOf(rest.memberId)),
      remove: () => make(together(group.map(removeRest)), t("today.rest.removedToast")),
    };
    return (
      <Card key={rest.id} tinted={restCovers(rest, today)} style={styles.rest}>
        <View style={[styles.words, { flexBasis: 150 * textScale }]}>
          <RowText title={range} detail={dotted(who, rest.label, repeatWords(rest))} />
        </View>
        <Button
          compact
          variant="quiet"
          label={t(`today.rest.${action}`)}
          aria-label={t(`today.rest.${action}Label`, { who, range })}
          onPress={act[action]}
          style={styles.action}
        />
        <IconButton
          icon="edit-2"
          label={t("today.rest.changeLabel", { who, range })}
          onPress={() => onEdit(group)}
        />
      </Card>
    );
  }

  return (
    <>
      {shown.map(drawGroup)}
      {shown.length < groups.length && (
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
    justifyContent: "flex-end",
    gap: 0,
    paddingVertical: spacing.sm,
    paddingEnd: 0,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
  action: { paddingHorizontal: spacing.sm },
});
