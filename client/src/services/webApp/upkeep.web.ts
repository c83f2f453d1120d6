import type { Phone } from "@/src/services/sync/phone";
import { selectHasFamily } from "@/src/store/selectors";
import { loadNewBuild } from "./newBuild";
import type * as OnPhones from "./upkeep";

const LOOK_EVERY_MS = 3000;

/** Without this a browser may clear the queue. Firefox asks the user, so it waits for a family. */
function askToKeepStorage({ store }: Phone): void {
  const stop = store.subscribe(() => {
    if (!selectHasFamily(store.getState())) return;
    stop();
    // A page on plain HTTP cannot ask.
    navigator.storage?.persist().catch(() => undefined);
  });
}

/** A new build starts at the next launch, or at once if it is needed or nobody would notice. */
function keepUpToDate({ store, flush }: Phone): void {
  async function wouldLoseNothing() {
    await flush();
    return store.getState().health.disk !== "full" && !document.querySelector("input, textarea");
  }

  setInterval(() => {
    const { connection, disk } = store.getState().health;
    if (connection === "appOutdated" || disk === "tooNew") void loadNewBuild(wouldLoseNothing);
  }, LOOK_EVERY_MS);

  // After a release the server no longer has this build's later files, and sync is in one of them.
  const onError = ({ target }: Event) =>
    target instanceof HTMLScriptElement && loadNewBuild(wouldLoseNothing);
  addEventListener("error", onError, { capture: true });

  let isInUse = false;
  for (const name of ["pointerdown", "keydown"]) {
    addEventListener(name, () => (isInUse = true), { capture: true, once: true });
  }
  // An untouched page without a family may be on its way back from signing in.
  const isIdle = () => !isInUse && selectHasFamily(store.getState());
  navigator.serviceWorker?.addEventListener("controllerchange", () =>
    loadNewBuild(async () => (await wouldLoseNothing()) && isIdle()),
  );
}

export const maintainWebApp: typeof OnPhones.maintainWebApp = (phone) => {
  askToKeepStorage(phone);
  keepUpToDate(phone);
};
