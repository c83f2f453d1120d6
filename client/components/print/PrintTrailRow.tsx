import { goalsUnderWay } from "@family-trail/core/album";
import { arrivalOf } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { useActor, useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { colouringPage } from "./colouringPage";
import { finishedPage } from "./finishedPage";
import { PrintRow } from "./PrintRow";

/** One goal's pages. A finished goal whose habit is kept has both. */
export function PrintTrailRow({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const goal = useFamily((data) => data.goals[goalId]);
  const child = useFamily((data) => goal && data.members[goal.childId]);
  const underWay = useFamily(
    (data) => goal && goalsUnderWay(data, goal.childId, today).includes(goal),
  );
  const finished = useFamily((data) => arrivalOf(data, goalId) !== null);
  if (useActor().inChildView || !goal || !child) return null;
  const title = t("album.print.row");
  return (
    <>
      {underWay && (
        <PrintRow
          icon="printer"
          title={title}
          detail={t("album.print.toColour")}
          page={(data) => colouringPage(data, child, goal)}
        />
      )}
      {finished && (
        <PrintRow
          icon="printer"
          title={title}
          detail={t("album.print.toKeep")}
          page={(data) => finishedPage(data, child, goal)}
        />
      )}
    </>
  );
}
