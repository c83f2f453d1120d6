import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type DiskStatus =
  | "opening"
  | "ready"
  /** The last write failed, most often for lack of room. What was saved before is intact. */
  | "full"
  | "unreadable"
  | "damaged"
  /** Written by a later release of the app. */
  | "tooNew"
  /** Another browser tab has taken over the store. */
  | "elsewhere";

interface Health {
  disk: DiskStatus;
  offline: boolean;
}

const AT_LAUNCH: Health = { disk: "opening", offline: false };

export const healthSlice = createSlice({
  name: "health",
  initialState: AT_LAUNCH,
  reducers: {
    diskChanged: (state, { payload }: PayloadAction<DiskStatus>) => {
      state.disk = payload;
    },
    offlineChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.offline = payload;
    },
  },
});

export const { diskChanged, offlineChanged } = healthSlice.actions;
