import type { FamilyData } from "@family-trail/core";
import { deviceSurroundings } from "@/src/services/surroundings";
import { accountOpened } from "./accountSlice";
import { type AppStore, createAppStore } from "./createAppStore";
import { diskChanged } from "./healthSlice";
import { newsReceived } from "./ledgerSlice";
import { type Prefs, prefsChanged } from "./prefsSlice";
import { rootReducer } from "./rootReducer";

interface Preload {
  data: FamilyData;
  /** Who is signed in; the Organizer unless given. */
  memberId?: string;
  prefs?: Partial<Prefs>;
}

/** The app's real store, already in a family, with no disk or server behind it. For tests. */
export function createPreloadedStore({ data, memberId, prefs = {} }: Preload): AppStore {
  const store = createAppStore(deviceSurroundings, rootReducer);
  const { id: familyId, organizerId } = data.family;
  store.dispatch(diskChanged("ready"));
  store.dispatch(
    accountOpened({ accountId: "account", familyId, memberId: memberId ?? organizerId }),
  );
  store.dispatch(newsReceived({ patch: data, cursor: "0", serverTime: Date.now() }));
  store.dispatch(prefsChanged(prefs));
  return store;
}
