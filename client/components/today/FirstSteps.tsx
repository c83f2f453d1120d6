import { childrenOf, isAdult } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";

interface FirstStepsProps {
  /** Whose list is shown. A child's list starts a goal for that child. */
  memberId: string | null;
}

/** What to do next in a family with no goal yet. */
export function FirstSteps({ memberId }: FirstStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPlan = isAdult(useViewer());
  const children = useFamily(childrenOf);
  const childId = children.find((child) => child.id === memberId)?.id;

  if (children.length === 0) {
    return (
      <EmptyState
        icon="user-plus"
        title={t("today.empty.noChild.title")}
        message={t("today.empty.noChild.message")}
        action={{
          label: t("today.empty.noChild.action"),
          onPress: () => navigation.navigate("MemberEditor"),
        }}
      />
    );
  }
  if (!canPlan) {
    return (
      <EmptyState
        icon="map"
        title={t("today.empty.noGoals.title")}
        message={t("today.empty.noGoals.messageForChild")}
      />
    );
  }
  return (
    <View>
      <EmptyState
        icon="map"
        title={t("today.empty.noGoals.title")}
        message={t("today.empty.noGoals.message")}
        action={{
          label: t("today.empty.noGoals.action"),
          onPress: () => navigation.navigate("TemplatePicker", { childId }),
        }}
      />
      <Button
        compact
        variant="quiet"
        label={t("today.empty.noGoals.write")}
        onPress={() => navigation.navigate("GoalEditor", { childId })}
        style={styles.write}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  write: { alignSelf: "center", marginTop: -spacing.lg },
});
