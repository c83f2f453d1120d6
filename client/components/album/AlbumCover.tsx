import { isAdult, restOn, type Member } from "@family-trail/core";
import { companionOf } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Companion } from "@/components/companions/Companion";
import { CompanionSheet } from "@/components/companions/CompanionSheet";
import { Chip, Touchable } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { LandView, type Place } from "./LandView";

interface AlbumCoverProps {
  member: Member;
  /** Where the child is walking. */
  place?: Place;
}

const GLAD_MS = 1600;
const COMPANION_SIZE = 156;

/** It answers a tap, unless it is asleep. */
function GreetingCompanion({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const companion = useFamily((data) => companionOf(data, memberId));
  const resting = useFamily((data) => !!restOn(data, memberId, today));
  const [greeted, setGreeted] = useState(false);
  useEffect(() => {
    if (!greeted) return;
    const calming = setTimeout(() => setGreeted(false), GLAD_MS);
    return () => clearTimeout(calming);
  }, [greeted]);

  const pose = resting ? "resting" : greeted ? "glad" : "standing";
  const label = t(`album.cover.${pose}`, { companion: t(`album.companions.${companion}`) });
  const figure = <Companion memberId={memberId} pose={pose} size={COMPANION_SIZE} />;
  return resting ? (
    <View accessible role="img" aria-label={label}>
      {figure}
    </View>
  ) : (
    <Touchable role="button" aria-label={label} onPress={() => setGreeted(true)}>
      {figure}
    </Touchable>
  );
}

export function AlbumCover({ member, place }: AlbumCoverProps) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const viewer = useViewer();
  const [choosing, setChoosing] = useState(false);
  return (
    <View>
      <LandView member={member} place={place}>
        {lookOf(member) === "storybook" && <GreetingCompanion memberId={member.id} />}
      </LandView>
      {(isAdult(viewer) || viewer.id === member.id) && (
        <View style={largeText ? styles.below : styles.inCorner}>
          <Chip
            icon="smile"
            label={t("album.style.change")}
            aria-label={t("album.style.changeSpoken")}
            onPress={() => setChoosing(true)}
          />
        </View>
      )}
      {choosing && <CompanionSheet member={member} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { marginTop: spacing.sm },
  inCorner: { position: "absolute", bottom: spacing.sm, end: spacing.sm },
});
