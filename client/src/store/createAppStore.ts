import type { Day } from "@family-trail/core";
import {
  configureStore,
  type Middleware,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { markLowPriority } from "./notifyingLater";
import type { PhoneState } from "./rootReducer";

/** What the store takes from the world, so that a simulation can supply its own. */
export interface ClockAndIds {
  now(): number;
  today(): Day;
  newId(): string;
}

export const createAppStore = <State extends PhoneState>(
  clockAndIds: ClockAndIds,
  reducer: Reducer<State>,
  ...middleware: Middleware[]
) =>
  configureStore({
    reducer,
    // The development checks and tools would walk the family's whole history on every action.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: clockAndIds },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(markLowPriority, ...middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: "timer", timeout: 0 } }),
  });

export type AppStore = ReturnType<typeof createAppStore<PhoneState>>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, PhoneState, ClockAndIds, UnknownAction>;
