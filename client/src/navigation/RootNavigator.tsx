import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";
import { stackScreens } from "./screens";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {Object.entries(stackScreens).map(([name, load]) => (
        <Stack.Screen key={name} name={name as "Cheers"} getComponent={load as never} />
      ))}
    </Stack.Navigator>
  );
}
