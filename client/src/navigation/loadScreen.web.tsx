/* eslint-disable @typescript-eslint/no-require-imports -- a screen is evaluated when it is first opened */
import { createElement, useEffect, useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { loadNewBuild } from "@/src/services/webApp/newBuild";
import type * as Phone from "./loadScreen";
import type { ScreenLoaders, ScreenName, ScreenProps } from "./routes";

/** A browser starts with the screens that it most often opens on. The rest follow in one more file. */
const loaders: Partial<ScreenLoaders> = {
  Welcome: () => require("@/app/(auth)/WelcomeScreen").WelcomeScreen,
  Today: () => require("@/app/(tabs)/TodayScreen").TodayScreen,
};

const fetchScreens = (): Promise<boolean> =>
  import("./screens").then(
    ({ screens }) => !!Object.assign(loaders, screens),
    () => false,
  );

function fetchAndKeepAll() {
  void fetchScreens();
  // Without a service worker (a private window, plain HTTP) the app only needs a connection to open.
  navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
}

/** It waits until the first screen has been painted, so that a launch has the network to itself. */
export const prefetchScreens: typeof Phone.prefetchScreens = () =>
  void requestAnimationFrame(() => setTimeout(fetchAndKeepAll));

/** Stands in for a screen until its file has arrived. */
function awaitedScreen<Name extends ScreenName>(name: Name): ComponentType<ScreenProps[Name]> {
  return function AwaitedScreen(props) {
    const { t } = useTranslation();
    const [state, setState] = useState<"fetching" | "fetched" | "failed">("fetching");
    useEffect(() => {
      if (state === "fetching")
        void fetchScreens().then((ok) => setState(ok ? "fetched" : "failed"));
    }, [state]);

    function retry() {
      setState("fetching");
      // After a release the server no longer has this build's files.
      void loadNewBuild();
    }

    const loaded = loaders[name]?.();
    if (loaded) return createElement(loaded, props);
    if (state !== "failed") return null;
    return (
      <Screen title={t("common.appName")}>
        <EmptyState
          icon="cloud-off"
          title={t("common.notFetched.title")}
          message={t("common.notFetched.message")}
          action={{ label: t("common.notFetched.retry"), onPress: retry }}
        />
      </Screen>
    );
  };
}

// The navigator asks on every render, and a different answer would reset the screen.
const given: { [Name in ScreenName]?: ComponentType<ScreenProps[Name]> } = {};

export const loadScreen: typeof Phone.loadScreen = <Name extends ScreenName>(name: Name) => {
  const screen: ComponentType<ScreenProps[Name]> =
    given[name] ?? loaders[name]?.() ?? awaitedScreen(name);
  Object.assign(given, { [name]: screen });
  return screen;
};
