import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, EmptyState } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

const ICONS = {
  opening: "clock",
  signingIn: "key",
  unreadable: "hard-drive",
  damaged: "tool",
  tooNew: "download",
  elsewhere: "copy",
  fetching: "download-cloud",
  offline: "cloud-off",
  appOutdated: "download",
  serverOutdated: "server",
} as const;

const PATIENCE_MS = 5000;

interface Action {
  label: string;
  onPress: () => void;
}

interface WaitingScreenProps {
  topic: keyof typeof ICONS;
  /** Shows only a spinner at first, since the wait is usually short. */
  waiting?: boolean;
  action?: Action;
  otherAction?: Action;
}

/** Stands in for the whole app, and says what it is waiting for. */
export function WaitingScreen({ topic, waiting = false, action, otherAction }: WaitingScreenProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const title = t(`sync.waiting.${topic}.title`);
  return (
    <ScrollView
      style={{ backgroundColor: palette.page }}
      contentContainerStyle={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {waiting && !isSlow ? (
        <ActivityIndicator size="large" color={palette.accent} aria-label={title} />
      ) : (
        <EmptyState
          icon={ICONS[topic]}
          title={title}
          message={t(`sync.waiting.${topic}.message`)}
          action={action}
        />
      )}
      {otherAction && <Button variant="quiet" {...otherAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
  },
});
