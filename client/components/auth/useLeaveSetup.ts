import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { endSession } from "@/src/services/auth/session";

/** The back arrow of set-up. From its first screen it signs out, which leads to Welcome. */
export function useLeaveSetup(unsaved = false): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return async () => {
    const question = {
      title: t("common.leave.title"),
      confirmLabel: t("common.leave.discard"),
      cancelLabel: t("common.leave.stay"),
    };
    if (unsaved && !(await confirm(question))) return;
    if (navigation.canGoBack()) navigation.goBack();
    else await dispatch(endSession());
  };
}
