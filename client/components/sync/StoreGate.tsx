import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Provider } from "react-redux";
import { useAppSelector } from "@/hooks/useAppStore";
import { endLaunchAfterPaint } from "@/src/services/launch";
import { soleWriter } from "@/src/services/storage/soleWriter";
import { thisPhone } from "@/src/services/sync";
import type { Phone } from "@/src/services/sync/phone";
import { accountSealed } from "@/src/store/accountSlice";
import { selectConnection, selectHasFamily } from "@/src/store/selectors";
import { WaitingScreen } from "./WaitingScreen";

interface StoreGateProps {
  children: ReactNode;
  phone?: Phone;
}

/** Provides the store, and holds the app back until there is something true to show. */
export function StoreGate({ children, phone = thisPhone() }: StoreGateProps) {
  return (
    <Provider store={phone.store}>
      <Gate phone={phone}>{children}</Gate>
    </Provider>
  );
}

function Gate({ children, phone }: Required<StoreGateProps>) {
  const { t } = useTranslation();
  const disk = useAppSelector((state) => state.health.disk);
  const lacksFamily = useAppSelector(
    (state) => state.account.status === "inFamily" && !selectHasFamily(state),
  );
  const connection = useAppSelector(selectConnection);
  const retry = (onPress: () => void) => ({ label: t("sync.tryAgain"), onPress });
  const reread = retry(() => void phone.open());
  useEffect(() => {
    if (disk !== "opening") endLaunchAfterPaint();
  }, [disk]);

  switch (disk) {
    case "opening":
      return <WaitingScreen key={disk} topic="opening" waiting action={reread} />;
    case "unreadable":
      return <WaitingScreen topic={disk} action={reread} />;
    case "damaged": {
      const rescue = { label: t("sync.fetchAgain"), onPress: phone.rescue };
      return <WaitingScreen topic={disk} action={rescue} otherAction={reread} />;
    }
    case "tooNew":
      return <WaitingScreen topic={disk} />;
    case "elsewhere":
      return (
        <WaitingScreen
          topic={disk}
          action={{ label: t("sync.useHere"), onPress: soleWriter.reclaim }}
        />
      );
  }
  if (!lacksFamily) return children;

  const leave = { label: t("sync.leave"), onPress: () => phone.store.dispatch(accountSealed()) };
  return connection !== "online" ? (
    <WaitingScreen topic={connection} action={retry(phone.reconnect)} otherAction={leave} />
  ) : (
    <WaitingScreen key="fetching" topic="fetching" waiting action={retry(phone.reconnect)} />
  );
}
