import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { haptic } from "@/src/services/haptics";

export const TABS = [
  { name: "Today", icon: "sun" },
  { name: "Goals", icon: "flag" },
  { name: "Schedule", icon: "calendar" },
] as const;

/** iOS gives the "tab" role no trait, so VoiceOver would not offer to press it. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  function open(index: number) {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (index === state.index) return;
    haptic("select");
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, sizes.tabBar.margin) }]}>
      {/* Without it, scraps of rows show around the bar. */}
      <LinearGradient
        colors={[`${palette.page}00`, palette.page]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: palette.bar, borderColor: palette.barEdge }]}
      >
        {TABS.map(({ name, icon }, index) => {
          const selected = index === state.index;
          const color = selected ? palette.barAccent : palette.onBar;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={selected}
              onPress={() => open(index)}
              style={styles.tab}
            >
              {selected && <View style={[styles.highlight, { backgroundColor: color }]} />}
              <Icon name={icon} color={color} />
              <AppText
                variant="label"
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color }]}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: sizes.tabBar.margin,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
  bar: {
    ...shadows.floating,
    width: "100%",
    maxWidth: 440,
    height: sizes.tabBar.height,
    flexDirection: "row",
    padding: 5,
    borderWidth: 1,
    gap: spacing.xs,
    borderRadius: sizes.tabBar.radius,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: radii.md },
  highlight: { position: "absolute", inset: 0, opacity: 0.14, borderRadius: radii.md },
  label: { fontSize: 12, lineHeight: 16 },
});
