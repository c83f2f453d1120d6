import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { Activity, type PropsWithChildren } from "react";
import { Platform } from "react-native";
import { FloatingTabBar, TABS } from "./FloatingTabBar";
import { loadScreen } from "./loadScreen";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

/** Pauses a tab that is out of sight. `freezeOnBlur` does that on phones only. */
function BrowserTab({ children }: PropsWithChildren) {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={({ children }) =>
        Platform.OS === "web" ? <BrowserTab>{children}</BrowserTab> : children
      }
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} getComponent={() => loadScreen(name)} />
      ))}
    </Tab.Navigator>
  );
}
