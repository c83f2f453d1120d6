import type { Member } from "@family-trail/core";
import type { FoundKeepsake } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LandView } from "@/components/album/LandView";
import { PopIn } from "@/components/trail/PopIn";
import { AppText, Button, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { KeepsakePicture } from "./KeepsakePicture";

interface KeepsakeSheetProps {
  keepsake: FoundKeepsake;
  member: Member;
  onClose: () => void;
}

/** A keepsake held up in the place where it was found. */
export function KeepsakeSheet({ keepsake, member, onClose }: KeepsakeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, goalId, landmark, day } = keepsake;
  const title = useFamily((data) => data.goals[goalId]?.title);
  const isGone = useFamily((data) => data.goals[goalId]?.deletedOn !== null);

  function openTrail() {
    onClose();
    navigation.navigate("GoalDetail", { goalId });
  }

  return (
    <Sheet
      visible={!isGone}
      title={t(`album.names.${kind}`)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="map"
          label={t("album.keepsakes.openTrail")}
          onPress={openTrail}
        />
      }
    >
      <LandView member={member} place={keepsake}>
        <PopIn>
          <KeepsakePicture {...keepsake} size={140} />
        </PopIn>
      </LandView>
      <AppText variant="bodyStrong">
        {t("album.keepsakes.foundAt", {
          context: lookOf(member),
          landmark: t(`trail.landmarks.${landmark}`),
          day: formatDay(day, "full"),
        })}
      </AppText>
      <AppText tone="secondary">{t("album.keepsakes.onTrail", { title })}</AppText>
    </Sheet>
  );
}
