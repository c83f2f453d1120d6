import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PinPad } from "@/components/child/PinPad";
import { useChildLock } from "@/components/child/useChildLock";
import { usePinWait } from "@/components/child/usePinWait";
import { AppText, Button, Screen } from "@/components/ui";

const clockWords = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

export function ChildUnlockScreen() {
  const { t } = useTranslation();
  const lock = useChildLock();
  const wait = usePinWait();
  const [wasWrong, setWasWrong] = useState(false);
  const [signingIn, setSigningIn] = useState(false);

  async function signInAgain() {
    setSigningIn(true);
    await lock.leaveBySigningIn();
    setSigningIn(false);
  }

  return (
    <Screen
      title={t("child.unlock.title")}
      contentStyle={styles.content}
      footer={
        <Button
          variant="quiet"
          label={t("child.unlock.forgot")}
          loading={signingIn}
          onPress={signInAgain}
        />
      }
    >
      <PinPad
        prompt={t(
          wait > 0
            ? "child.unlock.tooMany"
            : wasWrong
              ? "child.unlock.wrong"
              : "child.unlock.prompt",
        )}
        disabled={wait > 0 || !lock.hasPin}
        onEntered={(pin) => setWasWrong(!lock.leaveWithPin(pin))}
      />
      {/* Outside the prompt, so that a screen reader does not speak every second. */}
      <AppText tone="secondary" center>
        {wait > 0 ? t("child.unlock.wait", { time: clockWords(wait) }) : " "}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
