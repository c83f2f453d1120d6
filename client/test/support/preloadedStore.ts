import type { FamilyData } from "@family-trail/core";
import { deviceClockAndIds } from "@/src/services/clockAndIds";
import { accountOpened } from "@/src/store/accountSlice";
import { type AppStore, createAppStore } from "@/src/store/createAppStore";
import { diskChanged } from "@/src/store/healthSlice";
import { serverUpdateReceived } from "@/src/store/localCopy";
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
  const store = createAppStore(deviceClockAndIds, rootReducer);
  const { id: familyId, organizerId } = data.family;
  store.dispatch(diskChanged("ready"));
  store.dispatch(
    accountOpened({ accountId: "account", familyId, memberId: memberId ?? organizerId }),
  );
  store.dispatch(serverUpdateReceived({ patch: data, cursor: "0", serverTime: Date.now() }));
  store.dispatch(prefsChanged(prefs));
  return store;
}
