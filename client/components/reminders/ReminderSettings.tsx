import { remindableMembers } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import {
  AppText,
  Card,
  ListRow,
  MemberAvatar,
  Section,
  SwitchRow,
  TimeField,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily, useSignedInMember } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { useTextScale } from "@/hooks/useTextScale";
import { notifier } from "@/src/services/notifications/notifier";
import { PermissionNotice } from "./PermissionNotice";

const TIME_FIELD_WIDTH = 130;

/** The Reminders section of Settings, with its own heading. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const self = useSignedInMember();
  const members = useFamily((data) => remindableMembers(data, self), shallowEqual);
  const [quietStart, setQuietStart] = usePref("quietStart");
  const [quietEnd, setQuietEnd] = usePref("quietEnd");
  const [mutedIds, setMutedIds] = usePref("mutedMemberIds");
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: TIME_FIELD_WIDTH * useTextScale() };
  return (
    <Section title={t("reminders.settings.title")}>
      <PermissionNotice />
      <Card>
        <View style={styles.times}>
          <View style={half}>
            <TimeField
              label={t("reminders.settings.quietStart")}
              value={quietStart}
              onChange={setQuietStart}
            />
          </View>
          <View style={half}>
            <TimeField
              label={t("reminders.settings.quietEnd")}
              value={quietEnd}
              onChange={setQuietEnd}
            />
          </View>
        </View>
        <AppText variant="caption" tone="secondary">
          {t(`reminders.settings.${quietStart === quietEnd ? "quietOff" : "quietOn"}`)}
        </AppText>
        {members.map(({ id, displayName: name }) => (
          <SwitchRow
            key={id}
            start={<MemberAvatar memberId={id} size={32} />}
            label={
              id === self.id
                ? t("reminders.settings.ownSteps")
                : t("reminders.settings.childSteps", { name })
            }
            value={!mutedIds.includes(id)}
            onChange={(on) =>
              setMutedIds((ids) => (on ? ids.filter((other) => other !== id) : [...ids, id]))
            }
          />
        ))}
        {notifier.openExactAlarmSettings && (
          <ListRow
            icon="clock"
            title={t("reminders.settings.exactTitle")}
            detail={t("reminders.settings.exactDetail")}
            onPress={notifier.openExactAlarmSettings}
          />
        )}
        <AppText variant="caption" tone="secondary">
          {t(`reminders.settings.${Platform.OS === "web" ? "inBrowser" : "thisDevice"}`)}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
