import { isAdult, membersOf, type Member } from "@family-trail/core";
import { stepsLeftBy } from "@family-trail/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText, Button, ChoiceCard, Field, MemberAvatar, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useViewer } from "@/hooks/useFamily";

interface RemoveMemberSheetProps {
  member: Member;
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  /** Gets who takes over the member's steps, if anyone. */
  onConfirm: (heirId?: string) => void;
  onClose: () => void;
}

/** The last question before someone leaves. Their steps in other people's goals are first offered on. */
export function RemoveMemberSheet(props: RemoveMemberSheetProps) {
  const { member, title, message, confirmLabel, busy, onConfirm, onClose } = props;
  const { t } = useTranslation();
  // A teen who deletes their own account stays in the family, with their steps.
  const mayReassign = isAdult(useViewer());
  const steps = useFamily(
    (data) => (mayReassign ? stepsLeftBy(data, member.id) : []),
    shallowEqual,
  );
  const heirs = useFamily(membersOf).filter(
    (other) => other.id !== member.id && (isAdult(other) || !isAdult(member)),
  );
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
          onPress={() => onConfirm(heirId)}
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
