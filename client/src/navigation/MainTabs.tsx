import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { FloatingTabBar, TABS } from "./FloatingTabBar";
import type { TabRoutes } from "./routes";
import { tabScreens } from "./screens";

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} getComponent={tabScreens[name]} />
      ))}
    </Tab.Navigator>
  );
}
