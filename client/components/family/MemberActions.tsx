import type { FamilyData, Member } from "@family-trail/core";
import {
  mayBecomeOrganizer,
  mayRemove,
  PURGE_AFTER_DAYS,
  reassignDrafts,
} from "@family-trail/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { confirm, ListRow, showToast } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useDelivery } from "@/hooks/useDelivery";
import { useSignedInMember } from "@/hooks/useFamily";
import { useServerTask } from "@/hooks/useServerTask";
import { accountApi } from "@/src/services/auth/accountApi";
import { orItsEffect } from "@/src/services/auth/lostAnswer";
import { syncNow } from "@/src/services/sync";
import { selectFamily } from "@/src/store/selectors";
import { RemoveMemberSheet } from "./RemoveMemberSheet";

interface MemberActionsProps {
  member: Member;
  onRemoved: () => void;
}

const ACTIONS = {
  unlink: {
    call: accountApi.unlinkTeen,
    isDone: (data: FamilyData, id: string) => !data.members[id]?.hasSignIn,
  },
  handOver: {
    call: accountApi.handOverOrganizer,
    isDone: (data: FamilyData, id: string) => data.family.organizerId === id,
  },
};

/** Unlinking, handing over the Organizer role and removing: whichever apply to this member. */
export function MemberActions({ member, onRemoved }: MemberActionsProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const commit = useCommit();
  const delivery = useDelivery();
  const self = useSignedInMember();
  const { busy, run } = useServerTask();
  const [removing, setRemoving] = useState(false);
  const name = member.displayName;

  async function askThenCall(action: keyof typeof ACTIONS) {
    const agreed = await confirm({
      title: t(`family.${action}.title`, { name }),
      message: t(`family.${action}.message`),
      confirmLabel: t(`family.${action}.confirm`),
    });
    if (!agreed) return;
    await run(async () => {
      const { call, isDone } = ACTIONS[action];
      await store.dispatch(
        orItsEffect(
          () => call(member.id),
          (state) => isDone(selectFamily(state), member.id),
        ),
      );
      await syncNow();
      showToast(t(`family.${action}.done`, { name }));
    });
  }

  async function remove(heirId?: string) {
    const reassignments = reassignDrafts(selectFamily(store.getState()), member.id, heirId);
    if (!commit(...reassignments, { type: "member.remove", memberId: member.id })) return;
    setRemoving(false);
    onRemoved();
    const outcome = await delivery();
    if (outcome !== "refused") showToast(t(`family.remove.${outcome}`, { name }));
  }

  const serverRow = (action: keyof typeof ACTIONS, icon: "link" | "award") => (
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
