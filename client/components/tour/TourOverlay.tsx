import { childrenOf, dayList, goalsOf, isAdult } from "@family-trail/core";
import { useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { useToday } from "@/hooks/useToday";
import { navigationRef } from "@/src/navigation/navigationRef";
import type { TabRoutes } from "@/src/navigation/routes";
import { Spotlight } from "./Spotlight";
import { TourCard } from "./TourCard";

const TODAY = { id: "today", tab: "Today" } as const;
const GOALS = { id: "goals", tab: "Goals" } as const;
const SCHEDULE = { id: "schedule", tab: "Schedule" } as const;

const watchRoute = (onChange: () => void) => navigationRef.addListener("state", onChange);
const routeName = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
const openTab = (screen: keyof TabRoutes) =>
  navigationRef.navigate("Tabs", { screen }, { pop: true });

export function TourOverlay() {
  const [done, setDone] = usePref("tourDone");
  return done ? null : <RunningTour onEnd={() => setDone(true)} />;
}

/** The card belongs to the open tab, so the tour waits while someone tries what it points at. */
function RunningTour({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation();
  const route = useSyncExternalStore(watchRoute, routeName);
  const today = useToday();
  const mayPlan = isAdult(useViewer());
  const hasChild = useFamily((data) => childrenOf(data).length > 0);
  const hasGoal = useFamily((data) => goalsOf(data).length > 0);
  const hasRowToday = useFamily((data) => dayList(data, today).length > 0);
  const hasTickToday = useFamily((data) => dayList(data, today).some((row) => row.tick));
  // A new family has nothing to look at, so its tour starts with a goal and ends with a tick.
  const [isNewFamily] = useState(mayPlan && !hasGoal);
  const stops = isNewFamily ? [GOALS, SCHEDULE, TODAY] : [TODAY, GOALS, SCHEDULE];
  const onFirstTrail = isNewFamily && route === "GoalDetail";
  const stop = onFirstTrail ? GOALS : stops.find(({ tab }) => tab === route);
  if (!stop) return null;

  if (isNewFamily && !hasGoal) {
    const choose = hasChild
      ? {
          label: t("tour.firstGoal.action"),
          onPress: () => navigationRef.navigate("TemplatePicker"),
        }
      : {
          label: t("tour.firstGoal.childFirst"),
          onPress: () => navigationRef.navigate("MemberEditor"),
        };
    return (
      <TourCard
        number={1}
        total={stops.length}
        title={t("tour.firstGoal.title")}
        text={t("tour.firstGoal.text")}
        action={choose}
        onSkip={onEnd}
      />
    );
  }

  const number = stops.indexOf(stop) + 1;
  const next = stops[number];
  const lastCard = hasTickToday ? "firstStone" : "firstTick";
  const first = onFirstTrail ? "firstTrail" : isNewFamily && !next && hasRowToday && lastCard;
  function advance() {
    openTab(next?.tab ?? "Today");
    if (!next) onEnd();
  }
  return (
    <>
      {!first && <Spotlight targetId={stop.id} />}
      <TourCard
        number={number}
        total={stops.length}
        title={t(`tour.${first || stop.id}.title`)}
        text={t(first ? `tour.${first}.text` : `tour.${stop.id}.${mayPlan ? "adult" : "child"}`)}
        action={{ label: t(next ? "tour.next" : "tour.finish"), onPress: advance }}
        onSkip={next && onEnd}
      />
    </>
  );
}
