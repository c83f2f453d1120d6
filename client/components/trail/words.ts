import {
  isAtLandmark,
  landmarkAhead,
  stretchHolding,
  type Stretch,
} from "@family-trail/core/trail";
import { t } from "i18next";
import { settingOf } from "./art/sceneries";
import type { Trail } from "./useTrail";

const landmarkName = ({ scenery, goalId }: Trail, stretch: Stretch): string =>
  t(`trail.landmarks.${settingOf(scenery, goalId, stretch).landmark}`);

export const destinationName = (trail: Trail) =>
  landmarkName(trail, stretchHolding(trail.total, trail.total));

/** "3 more to the lighthouse". */
export function headlineOf(trail: Trail): string {
  const { done, total } = trail;
  if (total === 0) return t("trail.noSteps");
  if (done === total) return t("trail.finished", { landmark: destinationName(trail) });
  if (isAtLandmark(total, done)) {
    return t("trail.reached", { landmark: landmarkName(trail, stretchHolding(total, done)) });
  }
  const { stretch, remaining } = landmarkAhead(total, done);
  return t("trail.toLandmark", { count: remaining, landmark: landmarkName(trail, stretch) });
}

/** "7 of 30, next milestone: float". */
export function spokenProgress({ done, total, milestone }: Trail): string {
  return milestone === undefined
    ? t("trail.count", { done, total })
    : t("trail.countAndMilestone", { done, total, milestone });
}
