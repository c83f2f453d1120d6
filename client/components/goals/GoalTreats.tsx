import { placeOfSite, sitesWithTreats, treatAt, type SiteId } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { isReached, siteAhead, siteAt, ticksTo } from "@/components/trail/sites";
import type { OnOpen } from "@/components/trail/TrailSheet";
import type { Trail } from "@/components/trail/useTrail";
import { siteName, siteTitle } from "@/components/trail/words";
import { Emoji, ListRow, Section } from "@/components/ui";
import { dotted } from "@/src/i18n/lists";
import { useMayPlan } from "./useMayPlan";

/** The treats still to come. An adult is also offered the next landmark and the end for one. */
export function GoalTreats({ trail, onOpen }: { trail: Trail; onOpen: OnOpen }) {
  const { t } = useTranslation();
  const mayPlan = useMayPlan();
  const offered: SiteId[] = mayPlan && trail.total > 0 ? [siteAhead(trail), "end"] : [];
  const sites = [...new Set([...sitesWithTreats(trail.treats), ...offered])]
    .filter(
      (site) => !isReached(trail, site) || (site === siteAt(trail) && treatAt(trail.treats, site)),
    )
    .sort((a, b) => placeOfSite(trail, a) - placeOfSite(trail, b));
  if (sites.length === 0 || trail.status === "archived") return null;

  function distanceTo(site: SiteId) {
    if (isReached(trail, site)) return t("goals.treats.reached");
    const toGo = t("trail.site.toGo", { count: ticksTo(trail, site), context: trail.look });
    const isBeyond = !trail.arrivedBy && placeOfSite(trail, site) > trail.destination;
    return dotted(toGo, isBeyond && t("goals.treats.beyond"));
  }

  return (
    <Section title={t("goals.treats.title")}>
      {sites.map((site) => {
        const treat = treatAt(trail.treats, site);
        return (
          <ListRow
            key={site}
            icon={treat ? undefined : "gift"}
            start={treat && <Emoji size={32}>{treat.picture}</Emoji>}
            title={treat?.title ?? t("goals.treats.add", { landmark: siteName(trail, site) })}
            detail={dotted(treat && siteTitle(trail, site), distanceTo(site))}
            onPress={() => onOpen({ site, editing: mayPlan })}
          />
        );
      })}
    </Section>
  );
}
