import { isAdult, membersOf, type ChangeDraft, type Member } from "@family-trail/core";
import { reassignDrafts, stepsOwnedBy } from "@family-trail/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText, Button, ChoiceCard, Field, MemberAvatar, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";

interface RemoveMemberSheetProps {
  member: Member;
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  /** Gets the changes that pass the member's steps on, if an heir was chosen. */
  onConfirm: (reassignments: ChangeDraft[]) => void;
  onClose: () => void;
}

/** The last question before someone leaves. An adult's steps are first offered to another adult. */
export function RemoveMemberSheet(props: RemoveMemberSheetProps) {
  const { member, title, message, confirmLabel, busy, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const steps = useFamily(
    (data) => (isAdult(member) ? stepsOwnedBy(data, member.id) : []),
    shallowEqual,
  );
  const heirs = useFamily(membersOf).filter((other) => isAdult(other) && other.id !== member.id);
  const [heirId, setHeirId] = useState(heirs[0]?.id);
  const question = t("family.remove.reassign", { count: steps.length });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={confirmLabel}
          loading={busy}
          onPress={() => onConfirm(heirId ? reassignDrafts(steps, heirId) : [])}
        />
      }
    >
      <AppText tone="secondary">{message}</AppText>
      {steps.length > 0 && (
        <Field label={question}>
          <View role="radiogroup" aria-label={question} style={styles.choices}>
            {heirs.map(({ id, displayName }) => (
              <ChoiceCard
                key={id}
                title={displayName}
                start={<MemberAvatar memberId={id} size={32} />}
                selected={id === heirId}
                onPress={() => setHeirId(id)}
              />
            ))}
            <ChoiceCard
              title={t("family.remove.nobody")}
              detail={t("family.remove.nobodyDetail")}
              selected={!heirId}
              onPress={() => setHeirId(undefined)}
            />
          </View>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
