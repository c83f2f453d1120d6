/* eslint-disable @typescript-eslint/no-require-imports -- a tab is evaluated when it is first opened */
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";
import { FloatingTabBar, TABS } from "./FloatingTabBar";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const tabScreens: Record<keyof TabRoutes, () => ComponentType> = {
  Today: () => require("@/app/(tabs)/TodayScreen").TodayScreen,
  Goals: () => require("@/app/(tabs)/GoalsScreen").GoalsScreen,
  Schedule: () => require("@/app/(tabs)/ScheduleScreen").ScheduleScreen,
};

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
