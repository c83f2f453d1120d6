/** Keys with a `_map` twin are said more plainly in the older look. */
import {
  landmarkAt,
  SCENERIES,
  treatAt,
  type SiteId,
  type StoneFace,
} from "@family-trail/core/trail";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";
import { dotted, spoken } from "@/src/i18n/lists";
import type { Subject } from "./art/looks";
import { siteAhead, siteAt, ticksTo } from "./sites";
import type { Trail } from "./useTrail";

/** "the lighthouse", or on a map "peak 3". */
export function siteName(subject: Subject, site: SiteId): string {
  if (subject.look === "map") return site === "end" ? t("trail.finish") : t("trail.peak", { site });
  const kind =
    site === "end" ? SCENERIES[subject.scenery].destination : landmarkAt(subject, site).kind;
  return t(`trail.landmarks.${kind}`);
}

export const siteTitle = (subject: Subject, site: SiteId): string =>
  siteName(subject, site).replace(/^./u, (first) => first.toUpperCase());

/** "4 to the lighthouse". */
export function headlineOf(trail: Trail): string {
  if (trail.total === 0) return t("trail.noSteps");
  const here = siteAt(trail);
  const site = here ?? siteAhead(trail);
  const landmark = siteName(trail, site);
  if (here === null) return t("trail.toLandmark", { landmark, count: ticksTo(trail, site) });
  return t(here === "end" ? "trail.finished" : "trail.reached", { landmark, context: trail.look });
}

export const stonesWords = ({ stones, look }: Trail): string =>
  t("trail.stones", { count: stones, context: look });

/** "7 of 30", with the stones too where there are more of them than count. */
export function countWords(trail: Trail): string {
  const { done, total, stones } = trail;
  if (trail.arrivedBy === "weDidIt")
    return dotted(t("trail.finishedEarly", { context: trail.look }), stonesWords(trail));
  return dotted(
    total > 0 && t("trail.count", { done, total }),
    stones > done && stonesWords(trail),
  );
}

/** The treat where the walker stands, or else the one at the next landmark. */
export function treatWords(trail: Trail): string | null {
  const here = siteAt(trail);
  const treat = treatAt(trail.treats, here ?? siteAhead(trail));
  return (
    treat && t(here === null ? "trail.treatComing" : "trail.treatReached", { treat: treat.title })
  );
}

export const pauseWords = ({ pausedThrough }: Trail): string | null =>
  pausedThrough && t("trail.paused", { day: formatDay(pausedThrough) });

function companionWords(trail: Trail): string | null {
  const name = trail.childName;
  if (trail.resting) return pauseWords(trail) ?? t("trail.resting", { name, context: trail.look });
  return trail.look === "storybook" && siteAt(trail) !== null ? t("trail.glad", { name }) : null;
}

/** All that the picture shows: "7 of 30, next milestone: float, 3 to the lighthouse". */
export const spokenProgress = (trail: Trail): string =>
  spoken(
    countWords(trail),
    trail.milestone !== undefined && t("trail.spokenMilestone", { milestone: trail.milestone }),
    headlineOf(trail),
    treatWords(trail),
    companionWords(trail),
  );

export function stoneLabel({ look }: Subject, place: number, face: StoneFace): string {
  const name = face.ownerName ?? t("trail.someone");
  return spoken(
    t("trail.stone", {
      place,
      name,
      title: face.title,
      day: formatDay(face.day, "long"),
      context: look,
    }),
    face.cheers > 0 && t("trail.cheers", { count: face.cheers }),
  );
}
