import {
  type FamilyData,
  isAdult,
  type Member,
  memoByIdentity,
  membersOf,
  type PinRequest,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Card, confirm, IconButton, RowText } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { WAIT_HOURS } from "./unlockRequest";

interface OpenRequest {
  /** The adult whom the locked device is signed in as. */
  owner: Member;
  request: PinRequest;
}

const openAmong = memoByIdentity((members: Member[]) =>
  members.flatMap((owner) =>
    (owner.pinRequests ?? []).flatMap((request) => (request.answer ? [] : { owner, request })),
  ),
);

export const openRequestsOf = (data: FamilyData): OpenRequest[] => openAmong(membersOf(data));

export function UnlockRequestCard({
  owner,
  request,
  onLater,
}: OpenRequest & { onLater?: () => void }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const answer = (approved: boolean) =>
    commit({ type: "pin.answer", memberId: owner.id, requestId: request.id, approved });

  async function approve() {
    const isSure = await confirm({
      title: t("child.request.sureTitle"),
      message: t("child.request.sureMessage", { name: owner.displayName }),
      confirmLabel: t("child.request.sure"),
    });
    if (isSure) answer(true);
  }

  return (
    <Card aria-live="polite">
      <View style={styles.words}>
        <RowText
          title={t("child.request.title")}
          detail={t("child.request.detail", { name: owner.displayName, hours: WAIT_HOURS })}
        />
        {onLater && <IconButton icon="x" label={t("child.request.later")} onPress={onLater} />}
      </View>
      <View style={styles.answers}>
        <Button
          compact
          variant="quiet"
          label={t("child.forgot.cancel")}
          onPress={() => answer(false)}
        />
        <Button compact icon="unlock" label={t("child.request.approve")} onPress={approve} />
      </View>
    </Card>
  );
}

/** Shows an adult each open request, over any screen. One that is put off waits in Settings. */
export function UnlockRequestBanner() {
  const top = useSafeAreaInsets().top + spacing.xl;
  const viewer = useViewer();
  const [putOffIds, setPutOffIds] = useState<string[]>([]);
  const open = useFamily(openRequestsOf).find(({ request }) => !putOffIds.includes(request.id));
  if (!open || !isAdult(viewer)) return null;
  return (
    <ScrollView style={[styles.banner, { top }]}>
      <UnlockRequestCard {...open} onLater={() => setPutOffIds([...putOffIds, open.request.id])} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    position: "absolute",
    alignSelf: "center",
    width: "92%",
    maxWidth: 480,
    maxHeight: "80%",
    borderRadius: radii.lg,
  },
  words: { flexDirection: "row", alignItems: "flex-start" },
  answers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
