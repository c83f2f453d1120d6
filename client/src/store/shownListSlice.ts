import type { Day } from "@family-trail/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Whose list Today shows, and for which day. Null means the default: the viewer, and today. */
interface ShownList {
  memberId: string | null;
  day: Day | null;
}

export const DEFAULT_LIST: ShownList = { memberId: null, day: null };

export const shownListSlice = createSlice({
  name: "shownList",
  initialState: DEFAULT_LIST,
  reducers: {
    memberShown: (state, { payload }: PayloadAction<string | null>) => {
      state.memberId = payload;
    },
    dayShown: (state, { payload }: PayloadAction<Day | null>) => {
      state.day = payload;
    },
  },
});

export const { memberShown, dayShown } = shownListSlice.actions;
