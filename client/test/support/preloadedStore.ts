import type { FamilyData } from "@family-trail/core";
import { deviceSurroundings } from "@/src/services/surroundings";
import { accountOpened } from "@/src/store/accountSlice";
import { type AppStore, createAppStore } from "@/src/store/createAppStore";
import { diskChanged } from "@/src/store/healthSlice";
import { newsReceived } from "@/src/store/ledgerSlice";
import { type Prefs, prefsChanged } from "@/src/store/prefsSlice";
import { rootReducer } from "@/src/store/rootReducer";

interface Preload {
  data: FamilyData;
  /** Who is signed in; the Organizer unless given. */
  memberId?: string;
  prefs?: Partial<Prefs>;
}

/** The app's real store, already in a family, with no disk or server behind it. */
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
