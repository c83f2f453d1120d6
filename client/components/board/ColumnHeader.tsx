import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { InboxButton } from "@/components/cheers/InboxButton";
import { AppText, MemberAvatar } from "@/components/ui";
import { useViewer } from "@/hooks/useFamily";
import { useOpenAsChild } from "./useOpenAsChild";

/** Whose column this is. It shows no count, which would invite comparing. */
export function ColumnHeader() {
  const navigation = useNavigation();
  const asChild = useOpenAsChild();
  const child = useViewer();
  return (
    <View style={styles.header}>
      <MemberAvatar memberId={child.id} size={42} />
      <AppText
        variant="title"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {child.displayName}
      </AppText>
      <InboxButton alwaysColored onPress={asChild(() => navigation.navigate("Cheers"))} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flexShrink: 1, marginEnd: "auto" },
});
