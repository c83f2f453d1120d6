import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui";

/**
 * Asks before a screen with unsaved edits is left by any road. Call the result after saving, just
 * before navigating, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: t("common.leave.title"),
        message: t("common.leave.message"),
        confirmLabel: t("common.leave.discard"),
        cancelLabel: t("common.leave.stay"),
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
