/* eslint-disable @typescript-eslint/no-require-imports -- a screen is evaluated when it is first opened */
import { createElement, useEffect, useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, showToast } from "@/components/ui";
import { afterLaunch } from "@/src/services/launch";
import type * as Phone from "./loadScreen";
import type { ScreenLoaders, ScreenName, ScreenProps } from "./routes";
import type * as LaterFile from "./screens";

/** A browser starts with the screens that it most often opens on. The rest follow in one more file. */
const firstScreens: Partial<ScreenLoaders> = {
  Welcome: () => require("@/app/(auth)/WelcomeScreen").WelcomeScreen,
  Today: () => require("@/app/(tabs)/TodayScreen").TodayScreen,
};

let laterFile: typeof LaterFile | undefined;

const fetchScreens = (): Promise<boolean> =>
  import("./screens").then(
    (file) => !!(laterFile = file),
    () => false,
  );

const heldScreen = <Name extends ScreenName>(name: Name) =>
  (laterFile?.screens ?? firstScreens)[name]?.();

function fetchAndKeepAll() {
  void fetchScreens();
  // Without a service worker (a private window, plain HTTP) the app only needs a connection to open.
  navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
}

export const prefetchScreens: typeof Phone.prefetchScreens = () => afterLaunch(fetchAndKeepAll);

function useLaterFile() {
  const [state, setState] = useState(laterFile ? "fetched" : "fetching");
  useEffect(() => {
    if (state === "fetching") void fetchScreens().then((ok) => setState(ok ? "fetched" : "failed"));
  }, [state]);
  return { hasFailed: state === "failed", fetchAgain: () => setState("fetching") };
}

/** Stands in for a screen until its file has arrived. */
function awaitedScreen<Name extends ScreenName>(name: Name): ComponentType<ScreenProps[Name]> {
  return function AwaitedScreen(props) {
    const { t } = useTranslation();
    const { hasFailed, fetchAgain } = useLaterFile();
    const loaded = heldScreen(name);
    if (loaded) return createElement(loaded, props);
    if (!hasFailed) return null;
    return (
      <Screen title={t("common.appName")}>
        <EmptyState
          icon="cloud-off"
          title={t("common.notFetched.title")}
          message={t("common.notFetched.message")}
          action={{ label: t("common.notFetched.retry"), onPress: fetchAgain }}
        />
      </Screen>
    );
  };
}

// The navigator asks on every render, and a different answer would reset the screen.
const given: { [Name in ScreenName]?: ComponentType<ScreenProps[Name]> } = {};

export const loadScreen: typeof Phone.loadScreen = <Name extends ScreenName>(name: Name) => {
  const screen: ComponentType<ScreenProps[Name]> =
    given[name] ?? heldScreen(name) ?? awaitedScreen(name);
  Object.assign(given, { [name]: screen });
  return screen;
};

export const loadSheet: typeof Phone.loadSheet = (name) =>
  function AwaitedSheet(props) {
    const { t } = useTranslation();
    const { hasFailed } = useLaterFile();
    const { onClose } = props;
    useEffect(() => {
      if (!hasFailed) return;
      onClose();
      showToast(`${t("common.notFetched.title")}\n${t("common.notFetched.message")}`);
    }, [hasFailed, onClose, t]);
    return laterFile && createElement(laterFile.sheets[name], props);
  };
