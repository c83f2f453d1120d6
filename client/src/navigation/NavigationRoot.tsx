import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shieldRecentTap } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { navigationRef } from "./navigationRef";

interface NavigationRootProps {
  children: ReactNode;
  startAt?: InitialState;
}

export function NavigationRoot({ children, startAt }: NavigationRootProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page, card: palette.page },
    }),
    [palette],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={startAt}
      onStateChange={() => shieldRecentTap()}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      {children}
    </NavigationContainer>
  );
}
