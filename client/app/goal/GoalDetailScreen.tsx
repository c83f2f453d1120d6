import { clampTo, type Size } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GoalPanel, PANEL_CORNER } from "@/components/goals/GoalPanel";
import { subtitleOf } from "@/components/goals/goalWords";
import { useMayPlan } from "@/components/goals/useMayPlan";
import { Celebration } from "@/components/trail/Celebration";
import { FullTrail } from "@/components/trail/FullTrail";
import { TrailSheet, type Opened } from "@/components/trail/TrailSheet";
import { useMeasuredSize } from "@/components/trail/useMeasuredSize";
import { useTrail, type Trail } from "@/components/trail/useTrail";
import { AppText, EmptyState, IconButton, Screen } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLargeText } from "@/hooks/useTextScale";
import { dotted } from "@/src/i18n/lists";
import type { RouteProps } from "@/src/navigation/routes";

/** The trail keeps this much of a small screen, so that five stones never need scrolling. */
const LEAST_TRAIL = 344;

function TrailAndPanel({ trail, width, height }: Size & { trail: Trail }) {
  const { bottom } = useSafeAreaInsets();
  const [opened, setOpened] = useState<Opened | null>(null);
  const low = clampTo(height - LEAST_TRAIL, 120, Math.max(200 + bottom / 2, height * 0.25));
  const view = { width, height: height - low + PANEL_CORNER };
  return (
    <>
      <FullTrail trail={trail} {...view} onOpen={setOpened} />
      <Celebration trail={trail} {...view} />
      <GoalPanel
        trail={trail}
        low={low}
        high={height - spacing.xxl - spacing.xs}
        onOpen={setOpened}
      />
      {opened && <TrailSheet trail={trail} opened={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const GoalDetail = memo(function GoalDetail({ trail }: { trail: Trail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayPlan = useMayPlan();
  const [size, onLayout] = useMeasuredSize();
  const { goalId } = trail;
  // Large text needs the header's width for the title.
  const largeText = useLargeText();
  const percent = t("goals.percent", { percent: trail.percent });

  const headerEnd = (
    <>
      {!largeText && (
        <AppText
          testID="goal-percent"
          variant="title"
          tone="accent"
          maxFontSizeMultiplier={1.2}
          style={!mayPlan && styles.last}
        >
          {percent}
        </AppText>
      )}
      {mayPlan && (
        <IconButton
          icon="edit-2"
          label={t("goals.detail.edit")}
          onPress={() => navigation.navigate("GoalEditor", { goalId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={trail.title}
      subtitle={largeText ? dotted(trail.childName, percent) : subtitleOf(trail)}
      headerEnd={headerEnd}
      scroll={false}
      padded={false}
      contentStyle={styles.edgeToEdge}
    >
      <View testID="goal-detail" onLayout={onLayout} style={styles.fill}>
        {size && <TrailAndPanel key={goalId} trail={trail} {...size} />}
      </View>
    </Screen>
  );
});

export function GoalDetailScreen({ route }: RouteProps<"GoalDetail">) {
  const { t } = useTranslation();
  // A tick renders most of this screen, which must not hold up the next tap or a scroll.
  const trail = useDeferredValue(useTrail(route.params.goalId));
  if (trail) return <GoalDetail trail={trail} />;
  return (
    <Screen title={t("goals.title")}>
      <EmptyState
        icon="map"
        title={t("goals.detail.gone")}
        message={t("goals.detail.goneMessage")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { maxWidth: "100%" },
  fill: { flex: 1 },
  last: { paddingEnd: spacing.sm },
});
