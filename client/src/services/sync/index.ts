import type { PushMessage } from "@family-trail/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { onFailedCall } from "@/src/services/http";
import { afterLaunch } from "@/src/services/launch";
import { soleWriter } from "@/src/services/storage/soleWriter";
import { deviceClockAndIds } from "@/src/services/clockAndIds";
import { maintainWebApp } from "@/src/services/webApp/upkeep";
import type { AppStore } from "@/src/store/createAppStore";
import { connectionChanged } from "@/src/store/healthSlice";
import { deviceNetwork } from "./deviceNetwork";
import { outdatedSideFor, sessionEndFor } from "./failures";
import { createPhone, type Phone } from "./phone";
import { watchNetwork } from "./watchNetwork";

let running: Phone | undefined;

function startPhone(): Phone {
  const phone = createPhone({
    ...deviceNetwork,
    storage: AsyncStorage,
    clockAndIds: deviceClockAndIds,
  });
  void soleWriter.claim(phone.handOver).then(phone.open);
  phone.onWipe(() => void sessionToken.save(null).catch(() => undefined));
  onFailedCall((error) => {
    // A 401 for a bad ID token says nothing about the session.
    const isAboutSession = error.status === 410 || error.code === "signed_out";
    const ending = isAboutSession && sessionEndFor(error);
    if (ending) phone.store.dispatch(ending);
    const outdated = outdatedSideFor(error);
    if (outdated) phone.store.dispatch(connectionChanged(outdated));
  });
  afterLaunch(() => watchNetwork(phone.reconnect));
  maintainWebApp(phone);
  return phone;
}

/** The app's one store with its disk and sync. It starts on first use. */
export const thisPhone = (): Phone => (running ??= startPhone());

/** The store once it holds what was saved, for code outside React. */
export const openStore = (): Promise<AppStore> => thisPhone().ready.then(() => thisPhone().store);

/** Resolves to true when the queue is sent and the phone is up to date. Never rejects. */
export const syncNow = (): Promise<boolean> => thisPhone().syncNow();

/** The server's clock, which nobody can set from this phone. Null when it cannot be reached. */
export const askServerTime = (): Promise<number | null> => thisPhone().askServerTime();

/** Hears when the account's data is erased from this phone. Gives a function that stops. */
export const onWipe = (listener: () => void) => thisPhone().onWipe(listener);

/** Hears each cheer sent to the signed-in member. Gives a function that stops. */
export const onPush = (listener: (message: PushMessage) => void) => thisPhone().onPush(listener);
