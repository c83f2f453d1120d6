/** Their names hold a hash of their contents. */
const scriptsOf = (page: Document) =>
  [...page.scripts].flatMap((script) => script.getAttribute("src") ?? []);

async function download(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return response.text();
}

/** Whether a reload would start another build, all of which has arrived. */
async function isNewBuildReady(): Promise<boolean> {
  // A page on plain HTTP has no service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  worker?.update().catch(() => undefined);
  const page = new DOMParser().parseFromString(await download("/"), "text/html");
  const running = scriptsOf(document);
  const fresh = scriptsOf(page).filter((script) => !running.includes(script));
  await Promise.all(fresh.map(download));
  return fresh.length > 0;
}

/** Reloads the page if that leads to a newer build, and never into a loop or a blank screen. */
export async function loadNewBuild(mayReload = async () => true): Promise<void> {
  const isReady = await isNewBuildReady().catch(() => false);
  if (isReady && (await mayReload())) location.reload();
}
