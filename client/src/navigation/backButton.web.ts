import { useEffect, useEffectEvent } from "react";
import type * as Phone from "./backButton";
import { navigationRef } from "./navigationRef";

// The browser's Back acts as Android's does. The navigator's own linking would not: it restores old
// states past the question about unsaved edits, knows no sheets, and gives every screen an address.

/** What closes each open sheet or question, the topmost last. */
const closers: (() => void)[] = [];
let holdsFirstScreen = false;

/** How many entries of this app lie behind the current one in the browser's history. */
const historyDepth = (): number => history.state?.depth ?? 0;

function screensDeep(): number {
  const stack = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  const pastFirstTab = Math.min(stack?.routes[0]?.state?.index ?? 0, 1);
  return (stack?.index ?? 0) + pastFirstTab;
}

let knownDepth = historyDepth();

/** One entry for each step back, made as it opens: Chrome skips entries that no tap led to. */
function addEntries() {
  const needed = screensDeep() + closers.length + Number(holdsFirstScreen);
  while (historyDepth() < needed) history.pushState({ depth: historyDepth() + 1 }, "");
  knownDepth = historyDepth();
}

function onTravel() {
  const wentBack = historyDepth() < knownDepth;
  knownDepth = historyDepth();
  if (!wentBack) return;
  const close = closers.at(-1);
  if (close) close();
  else if (navigationRef.canGoBack()) navigationRef.goBack();
  // Screens left by their own arrow leave entries behind, which are passed over on the way out.
  else if (!holdsFirstScreen) return history.back();
  // After the screens have settled, in case that they refused.
  setTimeout(addEntries);
}

export const useBackButton: typeof Phone.useBackButton = (staysInApp) => {
  useEffect(() => {
    holdsFirstScreen = staysInApp;
    // The launch link's key must first be taken off the address.
    queueMicrotask(addEntries);
    const stopWatching = navigationRef.addListener("state", addEntries);
    addEventListener("popstate", onTravel);
    return () => {
      stopWatching();
      removeEventListener("popstate", onTravel);
    };
  }, [staysInApp]);
};

export const useBackCloses: typeof Phone.useBackCloses = (close) => {
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    const closer = () => closeNow();
    closers.push(closer);
    addEntries();
    return () => void closers.splice(closers.indexOf(closer), 1);
  }, []);
};
