import {
  addRest,
  editRest,
  isAdult,
  membersOf,
  removeRest,
  restEveryone,
  restFieldsSchema,
  together,
} from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OwnerPicker } from "@/components/editor/OwnerPicker";
import { Button, Sheet, SwitchRow } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { askToLeave } from "@/hooks/useLeaveGuard";
import type { ListScope } from "@/hooks/useShownList";
import { useToday } from "@/hooks/useToday";
import { spoken } from "@/src/i18n/lists";
import { fieldErrors } from "@/src/i18n/problems";
import { newId } from "@/src/services/ids";
import { useEditWithUndo } from "../useEditWithUndo";
import { RestForm } from "./RestForm";
import { hasBegun, type RestGroup, RestList, useEndOnly } from "./RestList";
import { rangeWords, repeatWords, type RestDays } from "./restWords";

export interface RestScope extends ListScope {
  /** Starts with "We are all away" switched on. */
  allAway?: boolean;
}

interface RestSheetProps extends RestScope {
  onClose: () => void;
}

/** Lists, adds, changes and ends rest days. New ones start on the shown day, which may be past. */
export function RestSheet({ memberId, day, allAway = false, onClose }: RestSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const data = useFamily((all) => all);
  const make = useEditWithUndo();
  const endOnly = useEndOnly();
  const [chosenId, setChosenId] = useState(memberId);
  const [isAllAway, setAllAway] = useState(allAway);
  const [edited, setEdited] = useState<RestGroup | null>(null);
  const [days, setDays] = useState<RestDays>({ from: day, to: day });
  const members = membersOf(data);
  const member = members.find(({ id }) => id === (edited?.[0].memberId ?? chosenId)) ?? members[0];
  if (!member) return null;

  const forEveryone = edited ? edited.length > 1 : isAllAway;
  const forChild = !forEveryone && !isAdult(member);
  const rest = {
    ...days,
    label: days.label?.trim() || null,
    withGoals: forChild && !!days.withGoals,
  };
  const parsed = restFieldsSchema.safeParse({ ...rest, memberId: member.id, cancelled: false });

  const startEditing = (group: RestGroup) => {
    const [{ from, to, repeatWeeks, until, withGoals, label }] = group;
    setDays({ from, to, repeatWeeks, until, withGoals, label });
    setEdited(group);
  };

  const save = () => {
    if (!parsed.success) return;
    const edit = edited
      ? together(edited.map((each) => editRest(each, rest)))
      : forEveryone
        ? restEveryone(data, rest, newId)
        : addRest(newId(), { ...rest, memberId: member.id });
    const words = { name: member.displayName, range: spoken(rangeWords(rest), repeatWords(rest)) };
    if (make(edit, t(forEveryone ? "today.rest.savedAllToast" : "today.rest.savedToast", words))) {
      onClose();
    }
  };

  const close = async () => {
    const hasTyped = rest.label !== (edited?.[0].label ?? null);
    if (!hasTyped || (await askToLeave())) onClose();
  };

  return (
    <Sheet
      visible
      title={t(edited ? "today.rest.changeTitle" : "today.rest.title")}
      subtitle={
        !edited ? t("today.rest.why") : forEveryone ? t("today.everyone") : member.displayName
      }
      onClose={close}
      footer={<Button label={t(edited ? "today.rest.save" : "today.rest.add")} onPress={save} />}
    >
      {!edited && (
        <>
          <RestList memberId={memberId && !forEveryone ? member.id : null} onEdit={startEditing} />
          <SwitchRow label={t("today.rest.allAway")} value={isAllAway} onChange={setAllAway} />
          {!forEveryone && (
            <OwnerPicker
              label={t("today.rest.who")}
              members={members}
              value={member.id}
              onChange={setChosenId}
            />
          )}
        </>
      )}
      <RestForm
        value={days}
        errors={fieldErrors(parsed.error)}
        childName={forChild ? member.displayName : undefined}
        onChange={setDays}
      />
      {edited && hasBegun(edited[0], today) && (
        <Button
          compact
          variant="quiet"
          label={t("today.rest.endOnly")}
          onPress={() => endOnly(edited) && onClose()}
        />
      )}
      {edited && (
        <Button
          compact
          variant="quiet"
          label={t("today.rest.removeAll")}
          onPress={() =>
            make(together(edited.map(removeRest)), t("today.rest.removedToast")) && onClose()
          }
        />
      )}
    </Sheet>
  );
}
