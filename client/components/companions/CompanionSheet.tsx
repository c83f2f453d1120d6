import type { Member } from "@family-trail/core";
import type { CompanionId } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { LandView } from "@/components/album/LandView";
import { LookSwitch } from "@/components/trail/LookSwitch";
import { AppText, Button, Sheet } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { CompanionPicker } from "./CompanionPicker";

interface CompanionSheetProps {
  member: Member;
  onClose: () => void;
}

/** A child's companion and the look of their trails. Each tap is saved as it is made. */
export function CompanionSheet({ member, onClose }: CompanionSheetProps) {
  const { t } = useTranslation();
  const commit = useCommit();

  function choose(companion: CompanionId) {
    if (companion === member.companion) return;
    commit({ type: "member.style", memberId: member.id, fields: { companion } });
  }

  return (
    <Sheet
      visible
      title={t("album.style.title")}
      onClose={onClose}
      footer={<Button label={t("album.style.done")} onPress={onClose} />}
    >
      {lookOf(member) === "storybook" ? (
        <CompanionPicker member={member} onChoose={choose} />
      ) : (
        <>
          <LandView member={member} />
          <AppText tone="secondary">{t("album.style.mapNote")}</AppText>
        </>
      )}
      <LookSwitch memberId={member.id} />
    </Sheet>
  );
}
