import type { ComponentType } from "react";
import type { ScreenName, ScreenProps } from "./routes";
import { screens } from "./screens";

export function loadScreen<Name extends ScreenName>(name: Name): ComponentType<ScreenProps[Name]> {
  return screens[name]();
}

/** A phone's bundle holds every screen already. */
export function prefetchScreens(): void {}
