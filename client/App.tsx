import { StatusBar } from "expo-status-bar";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost, ToastHost } from "@/components/ui";
import { useAppFonts } from "@/hooks/useAppFonts";
import { NavigationRoot } from "@/src/navigation/NavigationRoot";
import { RootNavigator } from "@/src/navigation/RootNavigator";

export function App() {
  const fontsReady = useAppFonts();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      {fontsReady && (
        <NavigationRoot>
          <RootNavigator />
        </NavigationRoot>
      )}
      <ToastHost />
      <ConfirmHost />
    </SafeAreaProvider>
  );
}
