import type { Member } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InboxButton } from "@/components/cheers/InboxButton";
import { AppText, IconButton } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { HOME_HEADER } from "@/src/navigation/TabHeader";

interface ChildHeaderProps {
  child: Member;
}

export function ChildHeader({ child }: ChildHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <View style={HOME_HEADER}>
      <AppText
        variant="display"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={styles.hello}
      >
        {t("child.hello", { name: child.displayName })}
      </AppText>
      <InboxButton alwaysColored />
      <IconButton
        icon="lock"
        color={palette.secondary}
        label={t("child.leave")}
        onPress={() => navigation.navigate("ChildUnlock")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hello: { flex: 1, minWidth: 0 },
});
