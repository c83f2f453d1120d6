import type { Goal } from "@family-trail/core";
import {
  endOf,
  siteBox,
  treatAt,
  treatSpot,
  type Course,
  type Site,
  type SiteId,
} from "@family-trail/core/trail";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Emoji, Touchable } from "@/components/ui";
import { radii } from "@/constants/theme";
import { spoken } from "@/src/i18n/lists";
import { INK } from "./art/colour";
import type { Subject } from "./art/looks";
import { overBox, overDisc } from "./placing";
import type { OnOpen } from "./TrailSheet";
import { siteName } from "./words";

interface SitesProps {
  subject: Subject;
  course: Course;
  treats: Goal["treats"];
  scale: number;
  /** Leave out where the whole card is one button. */
  onOpen?: OnOpen;
}

function SiteMarks({
  id,
  site,
  subject,
  course,
  treats,
  scale,
  onOpen,
}: SitesProps & { id: SiteId; site: Site }) {
  const { t } = useTranslation();
  const treat = treatAt(treats, id);
  const spot = treatSpot(course, site);
  const where = {
    landmark: siteName(subject, id),
    place: endOf(course.scene),
    context: subject.look,
  };
  return (
    <>
      {onOpen && (
        <Touchable
          role="button"
          aria-label={spoken(
            t(id === "end" ? "trail.destinationAt" : "trail.landmarkAt", where),
            treat && t("trail.withTreat", { treat: treat.title }),
          )}
          onPress={() => onOpen({ site: id })}
          style={overBox(siteBox(site), scale)}
        />
      )}
      {treat && (
        <View testID="treat" style={[overDisc(spot, scale), styles.treat]}>
          <Emoji size={spot.radius * 1.2 * scale}>{treat.picture}</Emoji>
        </View>
      )}
    </>
  );
}

/** Makes a scene's landmark and destination buttons, and sets out their treats. */
export const Sites = memo(function Sites(props: SitesProps) {
  const { landmark, destination, scene } = props.course;
  return (
    <>
      {landmark && <SiteMarks {...props} id={scene.stretch + 1} site={landmark} />}
      {destination && <SiteMarks {...props} id="end" site={destination} />}
    </>
  );
});

const styles = StyleSheet.create({
  treat: {
    borderRadius: radii.pill,
    backgroundColor: INK.cream,
    boxShadow: `0 0 0 2px ${INK.white}, 0 0 8px 4px ${INK.gold}`,
    pointerEvents: "none",
  },
});
