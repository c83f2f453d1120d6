import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppDispatch, AppStore } from "@/src/store/createAppStore";
import type { PhoneState } from "@/src/store/rootReducer";

export const useAppSelector = useSelector.withTypes<PhoneState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();
