import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { firstSetupRoute } from "@/components/auth/firstSetupRoute";
import { useAppSelector } from "@/hooks/useAppStore";
import { MOUNTED_ROUTES, selectVisitor } from "./mountedRoutes";
import type { StackRoutes } from "./routes";
import { stackScreens } from "./screens";

const Stack = createNativeStackNavigator<StackRoutes>();

function screenFor<Name extends keyof StackRoutes>(name: Name) {
  return <Stack.Screen key={name} name={name} getComponent={stackScreens[name]} />;
}

export function RootNavigator() {
  const visitor = useAppSelector(selectVisitor);
  const home = useAppSelector((state) =>
    visitor === "noFamily" ? firstSetupRoute(state) : MOUNTED_ROUTES[visitor][0],
  );
  const names = [home, ...MOUNTED_ROUTES[visitor].filter((name) => name !== home)];
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {/* A new key empties the stack, so no screen of the last visitor stays underneath. */}
      <Stack.Group navigationKey={visitor}>{names.map(screenFor)}</Stack.Group>
    </Stack.Navigator>
  );
}
