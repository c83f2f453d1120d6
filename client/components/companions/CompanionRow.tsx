import type { Member } from "@family-trail/core";
import { companionOf } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { Companion } from "./Companion";
import { CompanionSheet } from "./CompanionSheet";

/** Says what a child has chosen, and opens the choice. */
export function CompanionRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const companion = useFamily((data) => companionOf(data, member.id));
  const [choosing, setChoosing] = useState(false);
  const chosen =
    lookOf(member) === "map"
      ? { icon: "map" as const, detail: t("goals.look.label") }
      : {
          start: <Companion memberId={member.id} size={40} />,
          detail: t(`album.companions.${companion}`),
        };
  return (
    <>
      <ListRow {...chosen} title={t("album.style.title")} onPress={() => setChoosing(true)} />
      {choosing && <CompanionSheet member={member} onClose={() => setChoosing(false)} />}
    </>
  );
}
