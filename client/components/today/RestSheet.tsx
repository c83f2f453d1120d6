import { laterDay, membersOf, restFieldsSchema, shiftDay } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { Button, Chip, DateField, Sheet, SwitchRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { fieldErrors } from "@/src/i18n/problems";
import { newId } from "@/src/services/ids";
import { addRest, together } from "./planEdits";
import { RestList, restRangeWords } from "./RestList";
import type { ListScope } from "@/hooks/useShownList";
import { useEditWithUndo } from "./useEditWithUndo";

interface RestSheetProps extends ListScope {
  onClose: () => void;
}

const LENGTHS = [
  { name: "oneDay", days: 1 },
  { name: "threeDays", days: 3 },
  { name: "week", days: 7 },
] as const;

/** Adds, lists and ends a member's rest days. They start on the shown day, which may be past. */
export function RestSheet({ memberId, day, onClose }: RestSheetProps) {
  const { t } = useTranslation();
  const make = useEditWithUndo();
  const members = useFamily(membersOf);
  const field = [styles.field, { flexBasis: 150 * useTextScale() }];
  const [chosenId, setChosenId] = useState(memberId);
  const [forEveryone, setForEveryone] = useState(false);
  const [{ from, to }, setRange] = useState({ from: day, to: day });
  const member = members.find(({ id }) => id === chosenId) ?? members[0];
  if (!member) return null;

  const parsed = restFieldsSchema.safeParse({ memberId: member.id, from, to, cancelled: false });
  const errors = fieldErrors(parsed.error);

  const add = () => {
    if (!parsed.success) return;
    const rests = (forEveryone ? members : [member]).map(({ id }) =>
      addRest(newId(), { memberId: id, from, to }),
    );
    const words = { name: member.displayName, range: restRangeWords({ from, to }) };
    const said = t(forEveryone ? "today.rest.addedAllToast" : "today.rest.addedToast", words);
    if (make(together(rests), said)) onClose();
  };

  return (
    <Sheet
      visible
      title={t("today.rest.title")}
      subtitle={t("today.rest.why")}
      onClose={onClose}
      footer={<Button label={t("today.rest.save")} onPress={add} />}
    >
      <OwnerPicker
        label={t("today.rest.who")}
        members={members}
        value={member.id}
        onChange={setChosenId}
      />
      <RestList member={member} />
      <View style={styles.wrap}>
        <View style={field}>
          <DateField
            label={t("today.rest.from")}
            value={from}
            error={errors.from}
            onChange={(first) => setRange({ from: first, to: laterDay(first, to) })}
          />
        </View>
        <View style={field}>
          <DateField
            label={t("today.rest.to")}
            value={to}
            error={errors.to}
            onChange={(last) => setRange({ from, to: last })}
          />
        </View>
      </View>
      {!errors.from && (
        <View style={styles.wrap}>
          {LENGTHS.map(({ name, days }) => (
            <Chip
              key={name}
              label={t(`today.rest.${name}`)}
              selected={to === shiftDay(from, days - 1)}
              onPress={() => setRange({ from, to: shiftDay(from, days - 1) })}
            />
          ))}
        </View>
      )}
      <SwitchRow label={t("today.rest.everyone")} value={forEveryone} onChange={setForEveryone} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
