import { type ParamListBase, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type ReactNode, useMemo } from "react";
import { Provider, useStore } from "react-redux";

/** A screen that is covered, or on another tab, hears of changes only as it comes back into view. */
function AsleepWhenHidden({ children }: { children: ReactNode }) {
  const store = useStore();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const sleeper = useMemo(() => {
    function isShown() {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === key;
    }
    function subscribe(listener: () => void) {
      const stops = [
        store.subscribe(() => isShown() && listener()),
        navigation.addListener("focus", listener),
        // A swipe back uncovers a screen before it has the focus.
        navigation.addListener("transitionStart", listener),
      ];
      return () => stops.forEach((stop) => stop());
    }
    return { ...store, subscribe };
  }, [key, navigation, store]);
  return <Provider store={sleeper}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export const asleepWhenHidden = ({ children }: { children: ReactNode }) => (
  <AsleepWhenHidden>{children}</AsleepWhenHidden>
);
