// It comes first, so that the fonts load while the other modules are evaluated.
import "@/hooks/useAppFonts";
import "@/src/i18n";
import "@/src/services/notifications/backgroundRefresh";
// It notes the time zone that the app starts in.
import "@/src/services/wallClock";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { beginLaunch } from "@/src/services/launch";
import { thisPhone } from "@/src/services/sync";
import { App } from "./App";

void preventAutoHideAsync();
beginLaunch();
// Starts reading the disk while the fonts load.
thisPhone();
registerRootComponent(App);
