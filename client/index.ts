import "@/src/i18n";
import "@/src/services/notifications/backgroundRefresh";
// It notes the time zone that the app starts in.
import "@/src/services/wallClock";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { thisPhone } from "@/src/services/sync";
import { App } from "./App";

void preventAutoHideAsync();
// Starts reading the disk while the fonts load.
thisPhone();
registerRootComponent(App);
