import { dayOf } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useExportFile } from "@/components/auth/useExportFile";
import {
  AppText,
  Avatar,
  Button,
  Card,
  ChoiceCard,
  Notice,
  Screen,
  Section,
} from "@/components/ui";
import { sizes } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppStore";
import { usePref } from "@/hooks/usePref";
import { useServerTask } from "@/hooks/useServerTask";
import { formatDay } from "@/src/i18n/dates";
import type { RouteProps } from "@/src/navigation/routes";
import { accountApi } from "@/src/services/auth/accountApi";
import { enterFamily } from "@/src/services/auth/session";

export function FamilyImportScreen({ navigation }: RouteProps<"FamilyImport">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasConsent] = usePref("consentPending");
  const { file, problem, choose } = useExportFile();
  const [chosenId, setChosenId] = useState<string>();
  const { busy, run } = useServerTask();
  const self = file?.adults.find(({ id }, _index, all) => id === chosenId || all.length === 1);

  const start = () =>
    file &&
    self &&
    run(() => dispatch(enterFamily(() => accountApi.importFamily(file.text, self.id))));

  const action = !hasConsent
    ? { label: t("auth.import.giveConsent"), onPress: () => navigation.navigate("Consent") }
    : !file
      ? { label: t("auth.import.choose"), onPress: choose }
      : { label: t("auth.import.submit"), onPress: start, disabled: !self, loading: busy };

  return (
    <Screen title={t("auth.import.title")} footer={<Button {...action} />}>
      {!file && <AppText tone="secondary">{t("auth.import.lead")}</AppText>}
      {!hasConsent && <Notice text={t("auth.import.noConsent")} />}
      {problem && <Notice icon="alert-circle" text={problem} />}
      {file && (
        <>
          <Card>
            <AppText variant="heading">{file.familyName}</AppText>
            <AppText>
              {[
                t("auth.import.members", { count: file.memberCount }),
                t("auth.import.goals", { count: file.goalCount }),
                t("auth.import.ticks", { count: file.tickCount }),
              ].join(" · ")}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {t("auth.import.exportedOn", { date: formatDay(dayOf(file.exportedAt), "full") })}
            </AppText>
          </Card>
          <Section title={t("auth.import.who")}>
            {file.adults.map(({ id, displayName, color }) => (
              <ChoiceCard
                key={id}
                title={displayName}
                start={<Avatar name={displayName} color={color} size={sizes.touch} />}
                selected={id === self?.id}
                disabled={busy}
                onPress={() => setChosenId(id)}
              />
            ))}
            <AppText variant="caption" tone="secondary">
              {t("auth.import.others")}
            </AppText>
          </Section>
          <Button
            variant="quiet"
            label={t("auth.import.chooseAnother")}
            disabled={busy}
            onPress={choose}
          />
        </>
      )}
    </Screen>
  );
}
