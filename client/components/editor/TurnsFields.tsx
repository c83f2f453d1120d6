import { isAdult, membersOf } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { ChipRow } from "./ChipRow";
import { MemberChoice } from "./OwnerPicker";
import type { StepFormProps } from "./useStepContext";

const TURN_LENGTHS = ["time", "week"] as const;
/** The owner has the first turn. */
const FIRST_PLACE_ON_OFFER = 2;

/** Lets a step go round several members, if its rhythm makes that `possible`. */
export function TurnsFields({
  form,
  context: { data },
  possible,
}: StepFormProps & { possible: boolean }) {
  const { t } = useTranslation();
  const { values, set, errorOf, anchor } = form;
  const turns = possible ? values.turns : null;
  const owner = data.members[values.ownerId];
  const others = membersOf(data).filter((member) => member !== owner);
  // Children usually take turns with children, and adults with adults.
  const peers = others.filter((member) => owner && isAdult(member) === isAdult(owner));

  return (
    <View {...anchor("turns")} style={styles.fields}>
      <SwitchRow
        label={t("editor.turns.switch")}
        detail={t(possible ? "editor.turns.detail" : "common.problems.takesNoTurns")}
        value={!!turns}
        disabled={!possible}
        onChange={(on) => set("turns", on ? peers.map(({ id }) => id) : null)}
      />
      {turns && (
        <>
          <Field
            label={t("editor.turns.then", { name: owner?.displayName })}
            hint={t("editor.turns.hint")}
            error={errorOf("turns")}
          >
            <View role="group" aria-label={t("editor.turns.switch")} style={styles.members}>
              {others.map((member) => {
                const place = turns.indexOf(member.id);
                return (
                  <MemberChoice
                    key={member.id}
                    role="checkbox"
                    member={member}
                    chosen={place >= 0}
                    place={place + FIRST_PLACE_ON_OFFER}
                    onPress={() =>
                      set(
                        "turns",
                        place < 0 ? [...turns, member.id] : turns.filter((id) => id !== member.id),
                      )
                    }
                  />
                );
              })}
            </View>
          </Field>
          <ChipRow
            label={t("editor.turns.swap")}
            options={TURN_LENGTHS}
            nameOf={(length) => t(`editor.turns.by.${length}`)}
            value={values.turnBy}
            onChange={(turnBy) => set("turnBy", turnBy)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  members: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
