import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { t } from "i18next";
import { useRef } from "react";
import { confirm } from "@/components/ui";

export const askToLeave = (): Promise<boolean> =>
  confirm({
    title: t("common.leave.title"),
    message: t("common.leave.message"),
    confirmLabel: t("common.leave.discard"),
    cancelLabel: t("common.leave.stay"),
    danger: true,
  });

/**
 * Asks before a screen with unsaved edits is left by any road. Call the result after saving, just
 * before navigating, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (allowed.current || (await askToLeave())) navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
