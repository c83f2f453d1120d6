import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AccountGate } from "@/components/auth/AccountGate";
import { CrashGuard } from "@/components/crash/CrashGuard";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { StoreGate } from "@/components/sync/StoreGate";
import { ConfirmHost, TapShield, ToastHost } from "@/components/ui";
import { palettes } from "@/constants/theme";
import { useAppFonts } from "@/hooks/useAppFonts";
import { PaletteContext } from "@/hooks/usePalette";
import { FamilyOverlays } from "@/src/navigation/FamilyOverlays";
import { NavigationRoot } from "@/src/navigation/NavigationRoot";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import { watchClock } from "@/src/services/localDay";

export function App() {
  const palette = useColorScheme() === "dark" ? palettes.dark : palettes.light;
  const fontsReady = useAppFonts();
  useEffect(() => {
    if (fontsReady) hideSplash();
  }, [fontsReady]);
  // Until the clock is watched, every row that is mounted would ask the system for its time zone.
  useEffect(() => watchClock(() => undefined), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <PaletteContext value={palette}>
        {fontsReady && (
          <CrashGuard>
            <StoreGate>
              <AccountGate>
                <NavigationRoot>
                  <RootNavigator />
                  <FamilyOverlays />
                  <OfflineBanner />
                </NavigationRoot>
              </AccountGate>
            </StoreGate>
          </CrashGuard>
        )}
        <ToastHost />
        <ConfirmHost />
        <TapShield />
      </PaletteContext>
    </SafeAreaProvider>
  );
}
