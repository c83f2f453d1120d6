import type { ChangeDraft, Member } from "@family-trail/core";
import { mayBecomeOrganizer, mayRemove, PURGE_AFTER_DAYS } from "@family-trail/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { confirm, ListRow, showToast } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useDelivery } from "@/hooks/useDelivery";
import { useSignedInMember } from "@/hooks/useFamily";
import { useServerTask } from "@/hooks/useServerTask";
import { accountApi } from "@/src/services/auth/accountApi";
import { syncNow } from "@/src/services/sync";
import { RemoveMemberSheet } from "./RemoveMemberSheet";

interface MemberActionsProps {
  member: Member;
  onRemoved: () => void;
}

const CALLS = { unlink: accountApi.unlinkTeen, handOver: accountApi.handOverOrganizer };

/** Unlinking, handing over the Organizer role and removing: whichever apply to this member. */
export function MemberActions({ member, onRemoved }: MemberActionsProps) {
  const { t } = useTranslation();
  const commit = useCommit();
  const delivery = useDelivery();
  const self = useSignedInMember();
  const { busy, run } = useServerTask();
  const [removing, setRemoving] = useState(false);
  const name = member.displayName;

  async function askThenCall(action: keyof typeof CALLS) {
    const agreed = await confirm({
      title: t(`family.${action}.title`, { name }),
      message: t(`family.${action}.message`),
      confirmLabel: t(`family.${action}.confirm`),
    });
    if (!agreed) return;
    await run(async () => {
      await CALLS[action](member.id);
      await syncNow();
      showToast(t(`family.${action}.done`, { name }));
    });
  }

  async function remove(reassignments: ChangeDraft[]) {
    if (!commit(...reassignments, { type: "member.remove", memberId: member.id })) return;
    setRemoving(false);
    onRemoved();
    const outcome = await delivery();
    if (outcome !== "refused") showToast(t(`family.remove.${outcome}`, { name }));
  }

  const serverRow = (action: keyof typeof CALLS, icon: "link" | "award") => (
    <ListRow
      icon={icon}
      title={t(`family.${action}.action`)}
      detail={t(`family.${action}.detail`)}
      disabled={busy}
      onPress={() => askThenCall(action)}
    />
  );

  return (
    <View>
      {member.role === "child" && member.hasSignIn && serverRow("unlink", "link")}
      {self.role === "organizer" && mayBecomeOrganizer(member) && serverRow("handOver", "award")}
      {mayRemove(self, member) && (
        <ListRow
          danger
          icon="user-minus"
          title={t("family.remove.action")}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <RemoveMemberSheet
          member={member}
          title={t("family.remove.title", { name })}
          message={t(
            member.role === "child" ? "family.remove.childMessage" : "family.remove.message",
            { days: PURGE_AFTER_DAYS },
          )}
          confirmLabel={t("family.remove.confirm")}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}
