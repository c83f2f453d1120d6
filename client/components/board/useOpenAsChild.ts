import { useAppDispatch } from "@/hooks/useAppStore";
import { useViewer } from "@/hooks/useFamily";
import { prefsChanged } from "@/src/store/prefsSlice";

/** Wraps the opening of a screen, so that it is the screen of the child whose column was tapped. */
export function useOpenAsChild(): (open: () => void) => () => void {
  const dispatch = useAppDispatch();
  const childViewMemberId = useViewer().id;
  return (open) => () => {
    dispatch(prefsChanged({ childViewMemberId }));
    open();
  };
}
