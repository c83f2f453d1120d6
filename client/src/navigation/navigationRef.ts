import { createNavigationContainerRef } from "@react-navigation/native";
import type { StackRoutes } from "./routes";

/** For navigating from outside a screen, as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
