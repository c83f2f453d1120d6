import { render } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Provider } from "react-redux";
import { ConfirmHost, ToastHost } from "@/components/ui";
import { NavigationRoot } from "@/src/navigation/NavigationRoot";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import type { AppStore } from "@/src/store/createAppStore";
import { selectFamily } from "@/src/store/selectors";
import { createPreloadedStore } from "./preloadedStore";

/** A store, or what to preload one with: `{ data, memberId?, prefs? }`. */
type Phone = { store: AppStore } | Parameters<typeof createPreloadedStore>[0];

function mount(children: ReactNode, phone: Phone, startAt?) {
  const store = "store" in phone ? phone.store : createPreloadedStore(phone);
  const view = render(
    <Provider store={store}>
      <NavigationRoot startAt={startAt}>{children}</NavigationRoot>
      <ToastHost />
      <ConfirmHost />
    </Provider>,
  );
  return { ...view, store, family: () => selectFamily(store.getState()) };
}

/** Renders one part with the real store, words, toasts and dialogs around it. */
export const renderPart = (part: ReactNode, phone: Phone) => mount(part, phone);

/** Renders the real navigator, at home or on the given stack of routes. */
export const renderApp = (phone: Phone, ...routes: { name: string; params?: object }[]) =>
  mount(<RootNavigator />, phone, routes.length > 0 ? { routes } : undefined);

/** Stops the clock at noon of a day, so that no animation fires outside a test’s own steps. */
export function setToday(day: string) {
  jest.useFakeTimers({ now: new Date(`${day}T12:00`) });
}
