import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { usePalette } from "@/hooks/usePalette";
import { useUnreadCheers } from "./useUnreadCheers";

interface InboxButtonProps {
  /** Keeps the heart's colour when nothing is unread, for a child who cannot read. */
  alwaysColored?: boolean;
  onPress?: () => void;
}

/** The heart in a header, which leads to Cheers. */
export function InboxButton({ alwaysColored = false, onPress }: InboxButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const count = useUnreadCheers();
  return (
    <IconButton
      icon="heart"
      label={count > 0 ? t("common.header.cheersUnread", { count }) : t("common.header.cheers")}
      marked={count > 0}
      color={alwaysColored || count > 0 ? palette.heart : undefined}
      onPress={onPress ?? (() => navigation.navigate("Cheers"))}
    />
  );
}
