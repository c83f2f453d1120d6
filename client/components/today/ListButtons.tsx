import { dayOffList } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useActor, useFamily } from "@/hooks/useFamily";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { ownedBy } from "./dayState";
import { ExtraTickSheet } from "./ExtraTickSheet";
import { areSameRows } from "./useLists";
import { mayTap, type Row } from "./useRow";

/** What only adults can do from a list. `onMenu` goes to every row, so it must be stable. */
export interface PlanActions {
  onMenu: (row: Row) => void;
  onAdd: (memberId: string) => void;
  onRest: (memberId: string | null) => void;
  onAllAway: () => void;
}

interface ListButtonsProps extends ListScope {
  actions?: PlanActions;
}

/** The buttons under a day's rows. */
export function ListButtons({ memberId, day, actions }: ListButtonsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const actor = useActor();
  const [choosingExtra, setChoosingExtra] = useState(false);
  const offDay = useFamily<Row[]>(
    (data) =>
      memberId && day <= today
        ? ownedBy(dayOffList(data, day), memberId).filter((row) => mayTap(data, row, actor, today))
        : [],
    areSameRows,
  );
  const quiet = { compact: true, variant: "quiet", style: styles.button } as const;

  return (
    <View style={styles.buttons}>
      {actions && memberId && (
        <Button
          {...quiet}
          variant="secondary"
          icon="plus"
          label={t("today.add.open")}
          onPress={() => actions.onAdd(memberId)}
        />
      )}
      {actions && !memberId && (
        <Button
          {...quiet}
          icon="briefcase"
          label={t("today.rest.allAway")}
          onPress={actions.onAllAway}
        />
      )}
      {offDay.length > 0 && (
        <Button
          {...quiet}
          icon="star"
          label={t("today.extra.title")}
          onPress={() => setChoosingExtra(true)}
        />
      )}
      {actions && (
        <Button
          {...quiet}
          icon="moon"
          label={t("today.rest.title")}
          onPress={() => actions.onRest(memberId)}
        />
      )}
      {choosingExtra && (
        <ExtraTickSheet rows={offDay} day={day} onClose={() => setChoosingExtra(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: spacing.xs },
  button: { flexGrow: 1, maxWidth: "100%", gap: 6, paddingHorizontal: 10 },
});
