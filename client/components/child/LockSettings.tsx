import { isAdult } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Section, showToast } from "@/components/ui";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { PinSetup } from "./PinSetup";
import { TickSoundSwitch } from "./TickSoundSwitch";
import { openRequestsOf, UnlockRequestCard } from "./UnlockRequests";
import { useChildLock } from "./useChildLock";

/** The adults' section of Settings for child view and the board. */
export function LockSettings() {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { hasPin } = useChildLock();
  const requests = useFamily(openRequestsOf);
  const [choosingPin, setChoosingPin] = useState(false);
  if (!isAdult(viewer)) return null;
  const pinTitle = t(hasPin ? "child.settings.changePin" : "child.settings.choosePin");
  return (
    <Section title={t("child.settings.title")}>
      {requests.map((open) => (
        <UnlockRequestCard key={open.request.id} {...open} />
      ))}
      <Card>
        <ListRow
          icon="lock"
          title={pinTitle}
          detail={t("child.settings.pinDetail")}
          onPress={() => setChoosingPin(true)}
        />
        <TickSoundSwitch />
      </Card>
      {choosingPin && (
        <PinSetup
          title={pinTitle}
          onSet={() => showToast(t("child.settings.pinSet"))}
          onClose={() => setChoosingPin(false)}
        />
      )}
    </Section>
  );
}
