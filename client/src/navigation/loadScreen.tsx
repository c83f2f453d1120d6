import { createElement, type ComponentType } from "react";
import type { ScreenName, ScreenProps } from "./routes";
import { screens, type SheetName, type SheetProps, sheets } from "./screens";

export function loadScreen<Name extends ScreenName>(name: Name): ComponentType<ScreenProps[Name]> {
  return screens[name]();
}

export function loadSheet<Name extends SheetName>(name: Name): ComponentType<SheetProps[Name]> {
  return function LoadedSheet(props) {
    return createElement(sheets[name], props);
  };
}

/** A phone's bundle holds every screen already. */
export function prefetchScreens(): void {}
