import { treatSchema, undoable, type Treat } from "@family-trail/core";
import { keepsakeAt } from "@family-trail/core/album";
import { dayReached, treatAt, type SiteId } from "@family-trail/core/trail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMayPlan } from "@/components/goals/useMayPlan";
import { KeepsakePicture } from "@/components/keepsakes/KeepsakePicture";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";
import { AppText, Button, Emoji, ListRow, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { askToLeave } from "@/hooks/useLeaveGuard";
import { formatDay } from "@/src/i18n/dates";
import { fieldErrors } from "@/src/i18n/problems";
import { ticksTo } from "./sites";
import { NO_TREAT, TreatFields } from "./TreatFields";
import type { Trail } from "./useTrail";
import { siteName, siteTitle } from "./words";

interface SiteSheetProps {
  trail: Trail;
  site: SiteId;
  /** Opens on the treat's form. */
  editing?: boolean;
  onClose: () => void;
}

function KeepsakeRow({ trail, number, found }: { trail: Trail; number: number; found: boolean }) {
  const { t } = useTranslation();
  const keepsake = keepsakeAt(trail, number);
  return (
    <ListRow
      start={<KeepsakePicture {...keepsake} size={52} unfound={!found} />}
      title={found ? t(`album.names.${keepsake.kind}`) : t("trail.site.keepsakeAhead")}
      detail={found ? t("trail.site.inAlbum", { name: trail.childName }) : undefined}
    />
  );
}

/** A landmark or the destination: how far it is, what it leaves, and its treat. */
export function SiteSheet({ trail, site, editing = false, onClose }: SiteSheetProps) {
  const { t } = useTranslation();
  const mayPlan = useMayPlan();
  const make = useEditWithUndo();
  const [isEditing, setEditing] = useState(editing);
  const reachedOn = useFamily((data) => dayReached(data, trail.goalId, site));
  const treat = treatAt(trail.treats, site);
  const [typed, setTyped] = useState<Treat>();
  const [error, setError] = useState<string>();
  const shown = typed ?? treat ?? NO_TREAT;

  function setTreat(next: Treat | null) {
    const change = { type: "treat.set", goalId: trail.goalId, place: `${site}` } as const;
    const said = t(next ? "trail.treat.set" : "trail.treat.removed", {
      landmark: siteName(trail, site),
    });
    if (make(undoable({ ...change, treat: next }, { ...change, treat }), said)) onClose();
  }

  function save() {
    const { title } = fieldErrors(treatSchema.safeParse(shown).error);
    if (title) setError(title);
    else setTreat(shown);
  }

  return (
    <Sheet
      visible
      title={siteTitle(trail, site)}
      subtitle={
        reachedOn
          ? t("trail.site.reachedOn", { day: formatDay(reachedOn, "full") })
          : t("trail.site.toGo", { count: ticksTo(trail, site), context: trail.look })
      }
      onClose={async () => (!typed || (await askToLeave())) && onClose()}
      footer={isEditing && <Button label={t("trail.treat.save")} onPress={save} />}
    >
      {isEditing ? (
        <>
          <TreatFields
            value={shown}
            error={error}
            onChange={(next) => {
              setTyped(next);
              setError(undefined);
            }}
            onSubmit={save}
          />
          {treat && (
            <Button
              variant="quiet"
              label={t("trail.treat.remove")}
              onPress={() => setTreat(null)}
            />
          )}
        </>
      ) : (
        <>
          {site === "end" ? (
            <AppText>{t("trail.site.endOf", { title: trail.title })}</AppText>
          ) : (
            <KeepsakeRow trail={trail} number={site} found={!!reachedOn} />
          )}
          {treat && (
            <ListRow
              start={<Emoji size={40}>{treat.picture}</Emoji>}
              title={treat.title}
              detail={t("trail.treat.label")}
            />
          )}
          {mayPlan && (
            <Button
              variant="secondary"
              icon="gift"
              label={t(treat ? "trail.treat.change" : "trail.treat.add")}
              onPress={() => setEditing(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
