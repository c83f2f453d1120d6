import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppDispatch, AppStore } from "@/src/store/createAppStore";
import type { storeForScreens } from "@/src/store/paintFirst";
import type { PhoneState } from "@/src/store/rootReducer";

export const useAppSelector = useSelector.withTypes<PhoneState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

const useScreenStore = useStore.withTypes<ReturnType<typeof storeForScreens>>();
export const useAppStore = (): AppStore => useScreenStore().source;
