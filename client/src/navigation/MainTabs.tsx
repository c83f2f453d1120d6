import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { asleepWhenHidden } from "./AsleepWhenHidden";
import { FloatingTabBar, TABS } from "./FloatingTabBar";
import { loadScreen } from "./loadScreen";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={asleepWhenHidden}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} getComponent={() => loadScreen(name)} />
      ))}
    </Tab.Navigator>
  );
}
