import { isAdult } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RemoveMemberSheet } from "@/components/family/RemoveMemberSheet";
import { confirm, ListRow, Section } from "@/components/ui";
import { useAppStore } from "@/hooks/useAppStore";
import { useFamily, useSignedInMember } from "@/hooks/useFamily";
import { useServerTask } from "@/hooks/useServerTask";
import { useToday } from "@/hooks/useToday";
import { accountApi } from "@/src/services/auth/accountApi";
import { orItsEffect } from "@/src/services/auth/lostAnswer";
import { endSession } from "@/src/services/auth/session";
import { syncNow } from "@/src/services/sync";
import { accountWiped } from "@/src/store/accountSlice";
import { selectQueuedCount, selectUnsentCount } from "@/src/store/selectors";
import { OrganizerSheet } from "./OrganizerSheet";

export function AccountSettings() {
  const { t } = useTranslation();
  const store = useAppStore();
  const day = useToday();
  const self = useSignedInMember();
  const familyName = useFamily((data) => data.family.name);
  const { busy, run } = useServerTask();
  const [leaving, setLeaving] = useState(false);
  const isOrganizer = self.role === "organizer";
  const stay = () => setLeaving(false);

  async function signOutOfPhone() {
    const count = selectUnsentCount(store.getState());
    const agreed =
      count === 0 ||
      (await confirm({
        title: t("settings.signOut.title"),
        message: t("settings.signOut.message", { count }),
        confirmLabel: t("settings.signOut.confirm"),
        cancelLabel: t("settings.signOut.stay"),
        danger: true,
      }));
    if (agreed) await store.dispatch(endSession());
  }

  /** Once the server has done it, the next sync wipes the phone. */
  const erase = (call: () => Promise<unknown>) =>
    store.dispatch(orItsEffect(call, (state) => state.account.status === "signedOut"));

  const deleteAccount = (heirId?: string) =>
    run(async () => {
      // Says so if there is no connection.
      await accountApi.account();
      await syncNow();
      if (selectQueuedCount(store.getState()) > 0) throw new Error("The queue was not sent.");
      await erase(() => accountApi.deleteAccount({ heirId, day }));
      store.dispatch(accountWiped("account_deleted"));
    });

  async function deleteFamily() {
    const agreed = await confirm({
      title: t("settings.deleteFamily.title", { name: familyName }),
      message: t("settings.deleteFamily.message"),
      confirmLabel: t("settings.deleteFamily.confirm"),
      danger: true,
    });
    if (!agreed) return;
    await run(async () => {
      await erase(accountApi.deleteFamily);
      store.dispatch(accountWiped("family_deleted"));
    });
  }

  return (
    <Section title={t("settings.account")}>
      <ListRow
        icon="log-out"
        title={t("settings.signOut.action")}
        detail={t("settings.signOut.detail")}
        disabled={busy}
        onPress={signOutOfPhone}
      />
      <ListRow
        danger
        icon="user-x"
        title={t("settings.deleteAccount.action")}
        disabled={busy}
        onPress={() => setLeaving(true)}
      />
      {isOrganizer && (
        <ListRow
          danger
          icon="trash-2"
          title={t("settings.deleteFamily.action")}
          detail={t("settings.deleteFamily.detail")}
          disabled={busy}
          onPress={deleteFamily}
        />
      )}
      {leaving && isOrganizer && <OrganizerSheet onDeleteFamily={deleteFamily} onClose={stay} />}
      {leaving && !isOrganizer && (
        <RemoveMemberSheet
          member={self}
          title={t("settings.deleteAccount.title")}
          message={t(`settings.deleteAccount.${isAdult(self) ? "adult" : "teen"}`)}
          confirmLabel={t("settings.deleteAccount.confirm")}
          busy={busy}
          onConfirm={deleteAccount}
          onClose={stay}
        />
      )}
    </Section>
  );
}
