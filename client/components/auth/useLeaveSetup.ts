import { useNavigation } from "@react-navigation/native";
import { useAppDispatch } from "@/hooks/useAppStore";
import { endSession } from "@/src/services/auth/session";

/** The back arrow of set-up. From its first screen it signs out, which leads to Welcome. */
export function useLeaveSetup(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return () => (navigation.canGoBack() ? navigation.goBack() : void dispatch(endSession()));
}
