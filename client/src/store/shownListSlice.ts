import type { Day } from "@family-trail/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { prefsChanged } from "./prefsSlice";

/** The day that Today was asked to show, and when. Null follows the clock. */
interface ShownList {
  day: Day | null;
  askedAt: number;
}

export const DEFAULT_LIST: ShownList = { day: null, askedAt: 0 };

export const shownListSlice = createSlice({
  name: "shownList",
  initialState: DEFAULT_LIST,
  reducers: {
    dayShown: {
      prepare: (day: Day | null) => ({ payload: { day, askedAt: Date.now() } }),
      reducer: (_, { payload }: PayloadAction<ShownList>) => payload,
    },
  },
});

export const { dayShown } = shownListSlice.actions;

/** Whose list Today shows; null is everyone. Unlike the day, it is kept across launches. */
export const memberShown = (shownMemberId: string | null) => prefsChanged({ shownMemberId });
