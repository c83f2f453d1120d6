import { dayOf } from "@family-trail/core";
import { groupedCode, invitationLink, type JoinCode } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Sheet, showToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { formatDay, formatTime } from "@/src/i18n/dates";
import { handOut } from "@/src/services/export/handOut";
import { serverUrl } from "@/src/services/http/serverAddress";
import { QrCode } from "./QrCode";

interface CodeSheetProps {
  code: JoinCode;
  onCancelCode: () => void;
  onClose: () => void;
}

export function useCodeWords({ targetMemberId, expiresAt }: JoinCode) {
  const { t } = useTranslation();
  const name = useFamily((data) => data.members[targetMemberId ?? ""]?.displayName);
  const date = formatDay(dayOf(expiresAt));
  return {
    title: name ? t("family.codes.forMember", { name }) : t("family.codes.forAdult"),
    detail: t("family.codes.until", { date, time: formatTime(expiresAt) }),
  };
}

export function CodeSheet({ code, onCancelCode, onClose }: CodeSheetProps) {
  const { t } = useTranslation();
  const { title, detail } = useCodeWords(code);
  const shown = groupedCode(code.code);
  const link = invitationLink(serverUrl, code.code);
  const role = t(`auth.code.roles.${code.kind}.name`);

  async function share() {
    try {
      const outcome = await handOut.text(t("family.codes.message", { code: shown, link, role }));
      if (outcome === "copied") showToast(t("family.codes.copied"));
    } catch {
      showToast(t("family.codes.notShared"));
    }
  }

  return (
    <Sheet visible title={title} subtitle={detail} onClose={onClose}>
      <AppText>{t(`family.codes.gives.${code.kind}`)}</AppText>
      <Card tinted style={styles.card}>
        <QrCode text={link} label={t("family.codes.qr")} />
        <AppText
          testID="join-code"
          variant="display"
          tone="accent"
          center
          selectable
          maxFontSizeMultiplier={1.1}
          aria-label={t("family.codes.spoken", { letters: [...code.code].join(" ") })}
          style={styles.code}
        >
          {shown}
        </AppText>
      </Card>
      <AppText tone="secondary">{t("family.codes.how")}</AppText>
      <Button icon="share" label={t("family.codes.share")} onPress={share} />
      <Button compact variant="quiet" label={t("family.codes.cancel")} onPress={onCancelCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  code: { letterSpacing: 2 },
});
