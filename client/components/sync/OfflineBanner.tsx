import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Icon } from "@/components/ui";
import { useAnnouncement } from "@/components/ui/Field";
import { radii, spacing } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectHasUnread } from "@/src/store/selectors";
import { useFailureToasts } from "./useFailureToasts";

const ICONS = {
  full: "hard-drive",
  offline: "cloud-off",
  appOutdated: "download",
  serverOutdated: "server",
  unread: "download",
} as const;

function selectTrouble(state: PhoneState): keyof typeof ICONS | null {
  const { disk, connection } = state.health;
  if (disk === "full") return disk;
  if (connection !== "online") return connection;
  return selectHasUnread(state) ? "unread" : null;
}

/** A slim tab that hangs over the header's top margin, so nothing moves under a finger. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const trouble = useAppSelector(selectTrouble);
  const text = trouble ? t(`sync.banners.${trouble}`) : "";
  useAnnouncement(text);
  useFailureToasts();

  return (
    <View aria-live="polite" style={[styles.rail, { top }]}>
      {trouble && (
        <View style={[styles.tab, top > 0 && styles.pill, { backgroundColor: palette.note }]}>
          <Icon name={ICONS[trouble]} size={12} color={palette.milestone} />
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.text}>
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: "absolute", start: 0, end: 0, alignItems: "center", pointerEvents: "none" },
  tab: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomStartRadius: radii.sm,
    borderBottomEndRadius: radii.sm,
  },
  pill: { marginTop: -spacing.xs, borderRadius: radii.sm },
  text: { flexShrink: 1, fontSize: 12, lineHeight: 17 },
});
