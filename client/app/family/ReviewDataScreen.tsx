import { dayOf, isAdult, membersOf } from "@family-trail/core";
import { mayRemove, reassignDrafts } from "@family-trail/core/accounts";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { RemoveMemberSheet } from "@/components/family/RemoveMemberSheet";
import { wordStanding } from "@/components/family/standing";
import { wordRecords } from "@/components/settings/memberRecords";
import { RecordFold } from "@/components/settings/RecordFold";
import { AppText, Button, Card, ListRow, MemberAvatar, Screen, showToast } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useDelivery } from "@/hooks/useDelivery";
import { useSignedInMember } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { selectFamily } from "@/src/store/selectors";

export function ReviewDataScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const delivery = useDelivery();
  const data = useAppSelector(selectFamily);
  const self = useSignedInMember();
  const removed = Object.values(data.members).filter(({ removedAt }) => removedAt !== null);
  const members = isAdult(self) ? [...membersOf(data), ...removed] : [self];
  const [chosenId, choose] = useState<string>();
  const [erasingId, setErasingId] = useState<string>();
  const member = members.find(({ id }) => id === chosenId) ?? members[0] ?? self;
  const { id: memberId, displayName: name } = member;
  const lists = useMemo(() => wordRecords(data, memberId), [data, memberId]);

  async function erase(heirId?: string) {
    if (!commit(...reassignDrafts(data, memberId, heirId), { type: "member.purge", memberId }))
      return;
    // One's own page has no delete button to come under the finger.
    choose(self.id);
    const outcome = await delivery();
    if (outcome !== "refused") showToast(t(`settings.review.erased.${outcome}`));
  }

  return (
    <Screen title={t("settings.review.action")}>
      {members.length > 1 && (
        <OwnerPicker
          label={t("settings.review.whose")}
          members={members}
          value={memberId}
          onChange={choose}
        />
      )}
      <Card>
        <ListRow
          title={name}
          detail={wordStanding(member)}
          start={<MemberAvatar memberId={memberId} />}
        />
        <AppText variant="caption" tone="secondary">
          {t(
            data.photos[memberId]?.jpeg ? "settings.review.withPhoto" : "settings.review.noPhoto",
            {
              date: formatDay(dayOf(member.createdAt), "full"),
            },
          )}
        </AppText>
        {member.hasSignIn && (
          <AppText variant="caption" tone="secondary">
            {t("settings.review.signIn")}
          </AppText>
        )}
      </Card>
      <View key={memberId}>
        {lists.map((list) => (
          <RecordFold key={list.title} list={list} />
        ))}
      </View>
      {mayRemove(self, member) && (
        <Button
          variant="danger"
          label={t("settings.review.erase", { name })}
          onPress={() => setErasingId(memberId)}
        />
      )}
      {erasingId === memberId && (
        <RemoveMemberSheet
          member={member}
          title={t("settings.review.eraseTitle", { name })}
          message={t("settings.review.eraseMessage")}
          confirmLabel={t("settings.review.eraseConfirm")}
          onConfirm={erase}
          onClose={() => setErasingId(undefined)}
        />
      )}
    </Screen>
  );
}
