import { dayOf } from "@family-trail/core";
import { groupedCode, type JoinCode } from "@family-trail/core/accounts";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Sheet, showToast } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { formatDay, formatTime } from "@/src/i18n/dates";
import { handOut } from "@/src/services/export/handOut";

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

  async function share() {
    try {
      const outcome = await handOut.text(t("family.codes.message", { code: shown }));
      if (outcome === "copied") showToast(t("family.codes.copied"));
    } catch {
      showToast(t("family.codes.notShared"));
    }
  }

  return (
    <Sheet visible title={title} subtitle={detail} onClose={onClose}>
      <Card tinted style={styles.card}>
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
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xl },
  code: { letterSpacing: 2 },
});
