import { childrenOf } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PinSetup } from "@/components/child/PinSetup";
import { TickSoundSwitch } from "@/components/child/TickSoundSwitch";
import { useChildLock } from "@/components/child/useChildLock";
import {
  AppText,
  Button,
  Card,
  ChoiceCard,
  EmptyState,
  ListRow,
  MemberAvatar,
  Screen,
  Section,
} from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { formatTime } from "@/src/i18n/dates";
import type { RouteProps } from "@/src/navigation/routes";

export function BoardSetupScreen({ navigation }: RouteProps<"BoardSetup">) {
  const { t } = useTranslation();
  const lock = useChildLock();
  const children = useFamily(childrenOf);
  const [lastIds] = usePref("boardChildIds");
  const [quietStart] = usePref("quietStart");
  const [quietEnd] = usePref("quietEnd");
  const childIds = children.map(({ id }) => id);
  const [pickedIds, setPickedIds] = useState(lastIds.length > 0 ? lastIds : childIds);
  const [choosingPin, setChoosingPin] = useState(false);
  const onBoardIds = childIds.filter((id) => pickedIds.includes(id));
  const start = () => lock.openBoard(onBoardIds);
  const toggle = (id: string) =>
    setPickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  if (children.length === 0) {
    return (
      <Screen title={t("child.board.title")}>
        <EmptyState
          icon="columns"
          title={t("child.board.noChild")}
          action={{
            label: t("child.board.toFamily"),
            onPress: () => navigation.navigate("Family"),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("child.board.title")}
      footer={
        <Button
          label={t("child.board.start")}
          disabled={onBoardIds.length === 0}
          onPress={lock.hasPin ? start : () => setChoosingPin(true)}
        />
      }
    >
      <AppText tone="secondary">{t("child.board.about")}</AppText>
      <Section title={t("child.board.who")}>
        {children.map(({ id, displayName }) => (
          <ChoiceCard
            key={id}
            role="checkbox"
            title={displayName}
            start={<MemberAvatar memberId={id} />}
            selected={onBoardIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Section>
      <Card>
        <TickSoundSwitch />
        <ListRow
          title={t("child.board.quietHours")}
          detail={t(quietStart === quietEnd ? "child.board.neverDims" : "child.board.dims", {
            from: formatTime(quietStart),
            to: formatTime(quietEnd),
          })}
          onPress={() => navigation.navigate("Settings")}
        />
      </Card>
      {choosingPin && (
        <PinSetup
          title={t("child.settings.choosePin")}
          onSet={start}
          onClose={() => setChoosingPin(false)}
        />
      )}
    </Screen>
  );
}
