import { useNavigation } from "@react-navigation/native";
import { useAppDispatch } from "@/hooks/useAppStore";
import { askToLeave, useLeaveGuard } from "@/hooks/useLeaveGuard";
import { endSession } from "@/src/services/auth/session";

/** The back arrow of set-up. From its first screen it signs out, which leads to Welcome. */
export function useLeaveSetup(unsaved = false): () => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // Android's back button and iOS's gesture pass the arrow by.
  useLeaveGuard(unsaved);

  return async () => {
    if (navigation.canGoBack()) navigation.goBack();
    else if (!unsaved || (await askToLeave())) await dispatch(endSession());
  };
}
