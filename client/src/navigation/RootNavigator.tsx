import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ComponentType } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { firstSetupRoute } from "@/components/auth/firstSetupRoute";
import { useAppSelector } from "@/hooks/useAppStore";
import { useBackButton } from "./backButton";
import { loadScreen, prefetchScreens } from "./loadScreen";
import { MainTabs } from "./MainTabs";
import { MOUNTED_ROUTES, selectVisitor } from "./mountedRoutes";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

function screenFor(name: keyof StackRoutes) {
  if (name === "Tabs") return <Stack.Screen key={name} name={name} component={MainTabs} />;
  // `screens` checks each screen against its route; a loop over all names cannot restate that.
  const load = () => loadScreen(name) as ComponentType<object>;
  return <Stack.Screen key={name} name={name} getComponent={load} />;
}

export function RootNavigator() {
  const visitor = useAppSelector(selectVisitor);
  const home = useAppSelector((state) =>
    visitor === "noFamily" ? firstSetupRoute(state) : MOUNTED_ROUTES[visitor][0],
  );
  const names = [home, ...MOUNTED_ROUTES[visitor].filter((name) => name !== home)];
  const animation = useReducedMotion() ? "fade" : "default";
  useEffect(prefetchScreens, []);
  useBackButton(visitor === "childView");
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, freezeOnBlur: true }}>
      {/* A new key empties the stack, so no screen of the last visitor stays underneath. */}
      <Stack.Group navigationKey={visitor}>{names.map(screenFor)}</Stack.Group>
    </Stack.Navigator>
  );
}
