import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ForgotPin } from "@/components/child/ForgotPin";
import { NewPinPad } from "@/components/child/NewPinPad";
import { PinPad } from "@/components/child/PinPad";
import { useChildLock } from "@/components/child/useChildLock";
import { usePin } from "@/components/child/usePin";
import { usePinWait } from "@/components/child/usePinWait";
import { useUnlockRequest } from "@/components/child/useUnlockRequest";
import { AppText, Notice, Screen } from "@/components/ui";

const clockWords = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

export function ChildUnlockScreen() {
  const { t } = useTranslation();
  const { hasPin } = useChildLock();
  const { leaveWithPin, leaveWithNewPin } = usePin();
  const wait = usePinWait();
  const request = useUnlockRequest();
  const [wasWrong, setWasWrong] = useState(false);

  if (request.status === "granted") {
    return (
      <Screen title={t("child.unlock.title")} contentStyle={styles.content}>
        <Notice icon="unlock" text={t("child.forgot.granted")} />
        <NewPinPad onChosen={leaveWithNewPin} />
      </Screen>
    );
  }

  const prompt = wait > 0 ? "tooMany" : wasWrong ? "wrong" : "prompt";
  return (
    <Screen title={t("child.unlock.title")} contentStyle={styles.content}>
      <PinPad
        prompt={t(`child.unlock.${prompt}`)}
        disabled={wait > 0 || !hasPin}
        onEntered={(pin) => setWasWrong(!leaveWithPin(pin))}
      />
      {/* Outside the prompt, so that a screen reader does not speak every second. */}
      <AppText tone="secondary" center>
        {wait > 0 ? t("child.unlock.wait", { time: clockWords(wait) }) : " "}
      </AppText>
      <ForgotPin request={request} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
