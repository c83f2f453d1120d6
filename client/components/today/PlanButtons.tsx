import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { Row } from "./useRow";

/** What only adults can do from a list. `onMenu` goes to every row, so it must be stable. */
export interface PlanActions {
  onMenu: (row: Row) => void;
  onAdd: (memberId: string) => void;
  onRest: (memberId: string | null) => void;
  onAllAway: () => void;
}

interface PlanButtonsProps extends PlanActions {
  memberId: string | null;
}

export function PlanButtons({ memberId, onAdd, onRest, onAllAway }: PlanButtonsProps) {
  const { t } = useTranslation();
  const first = memberId
    ? ({ icon: "plus", label: t("today.add.open"), onPress: () => onAdd(memberId) } as const)
    : ({ icon: "briefcase", label: t("today.rest.allAway"), onPress: onAllAway } as const);
  return (
    <View style={styles.buttons}>
      <Button compact variant="secondary" {...first} style={styles.button} />
      <Button
        compact
        variant="quiet"
        icon="moon"
        label={t("today.rest.title")}
        onPress={() => onRest(memberId)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingTop: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
