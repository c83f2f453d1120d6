import { useEffect, useId, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay } from "./Overlay";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

interface Asking {
  question: OpenQuestion | null;
  /** iOS presents a modal only from the topmost one, so the newest host asks. */
  hosts: string[];
}

let asking: Asking = { question: null, hosts: [] };
const listeners = new Set<() => void>();

function update(change: Partial<Asking>) {
  asking = { ...asking, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks a yes-or-no question. Escape and the back button answer no. */
export function confirm(question: Question): Promise<boolean> {
  asking.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      update({ question: null });
      resolve(yes);
    };
    update({ question: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const id = useId();
  const { question, hosts } = useSyncExternalStore(subscribe, () => asking);

  useEffect(() => {
    update({ hosts: [...asking.hosts, id] });
    return () => {
      update({ hosts: asking.hosts.filter((host) => host !== id) });
      if (asking.hosts.length === 0) asking.question?.answer(false);
    };
  }, [id]);

  return question && hosts.at(-1) === id ? <Dialog {...question} /> : null;
}

function Dialog({ title, message, confirmLabel, cancelLabel, danger, answer }: OpenQuestion) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <ScrollView style={{ backgroundColor: palette.scrim }} contentContainerStyle={styles.scrim}>
        <View
          // Takes the first focus, so that a stray Enter confirms nothing.
          tabIndex={-1}
          onAccessibilityEscape={() => answer(false)}
          style={[styles.dialog, { backgroundColor: palette.raised }]}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {!!message && <AppText tone="secondary">{message}</AppText>}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={danger ? "danger" : "primary"}
              onPress={() => answer(true)}
            />
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="quiet"
              onPress={() => answer(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.gutter,
    paddingVertical: 60,
  },
  dialog: {
    ...shadows.floating,
    width: "100%",
    maxWidth: 400,
    outlineWidth: 0,
    outlineStyle: "solid",
    padding: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.lg,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
});
