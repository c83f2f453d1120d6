import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountOpened } from "./accountSlice";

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

/** How the last request went. With an outdated side, nothing syncs until that side is updated. */
export type Connection = "online" | "offline" | "appOutdated" | "serverOutdated";

interface Health {
  disk: DiskStatus;
  connection: Connection;
  /** Null until this launch and sign-in have pulled. */
  usualTag: string | null;
}

const AT_LAUNCH: Health = { disk: "opening", connection: "online", usualTag: null };

export const healthSlice = createSlice({
  name: "health",
  initialState: AT_LAUNCH,
  reducers: {
    diskChanged: (state, { payload }: PayloadAction<DiskStatus>) => {
      state.disk = payload;
    },
    connectionChanged: (state, { payload }: PayloadAction<Connection>) => {
      state.connection = payload;
    },
    usualTagReceived: (state, { payload }: PayloadAction<string>) => {
      state.usualTag = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountOpened, (state) => {
      state.usualTag = null;
    }),
});

export const { diskChanged, connectionChanged, usualTagReceived } = healthSlice.actions;
