import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InboxButton } from "@/components/cheers/InboxButton";
import { AppText, Chip, IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useClock } from "@/hooks/useToday";
import { formatTime } from "@/src/i18n/dates";
import { HOME_HEADER } from "@/src/navigation/TabHeader";
import { usePage } from "./usePage";

interface LockedHeaderProps {
  title: string;
  titleSize: "display" | "title" | "heading";
  leaveLabel: string;
  /** Over several columns, which have their own hearts, there is room for the time. */
  wide: boolean;
  faces?: ReactNode;
}

/** The top of child view and of the board, with the adults' way out. */
export function LockedHeader({ title, titleSize, leaveLabel, wide, faces }: LockedHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { isSideways } = usePage();
  const leave = () => navigation.navigate("ChildUnlock");
  return (
    <>
      <View style={[HOME_HEADER, wide && styles.wide]}>
        <AppText
          variant={titleSize}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </AppText>
        {faces && isSideways && <View style={styles.facesBeside}>{faces}</View>}
        {wide ? (
          <>
            <Time />
            <Chip
              icon="lock"
              label={t("child.board.grownUps")}
              aria-label={leaveLabel}
              onPress={leave}
            />
          </>
        ) : (
          <>
            <InboxButton alwaysColored />
            <IconButton icon="lock" color={palette.secondary} label={leaveLabel} onPress={leave} />
          </>
        )}
      </View>
      {faces && !isSideways && <View style={styles.facesBelow}>{faces}</View>}
    </>
  );
}

function Time() {
  return (
    <AppText variant="title" tone="secondary" maxFontSizeMultiplier={1.1}>
      {useClock(formatTime)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  wide: { gap: spacing.lg, paddingEnd: spacing.gutter },
  title: { flex: 1, minWidth: 0 },
  facesBeside: { flex: 1.6, marginEnd: spacing.sm },
  facesBelow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
