import { useEffect } from "react";
import { BackHandler } from "react-native";
import { navigationRef } from "./navigationRef";

/** The navigator goes back by itself. With `staysInApp`, Back does nothing on the first screen. */
export function useBackButton(staysInApp: boolean): void {
  useEffect(() => {
    if (!staysInApp) return;
    const hold = BackHandler.addEventListener(
      "hardwareBackPress",
      () => !navigationRef.canGoBack(),
    );
    return () => hold.remove();
  }, [staysInApp]);
}

/** Lets Back close an open sheet or question. On a phone its modal hears of Back by itself. */
export function useBackCloses(_close: () => void): void {}
