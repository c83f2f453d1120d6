// Keeps the web build's own files, so that it opens offline. Family data never passes through here.

/* global BUILD -- the build puts its id and file list at the top of this file. */
const PAGE = "/";
const SLOW_NETWORK_MS = 3000;

self.importScripts("/notice-taps.js");

self.addEventListener("install", (event) => event.waitUntil(keepBuild()));
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== location.origin) return;
  if (request.mode === "navigate" && pathname === PAGE) event.respondWith(newestPage(request));
  else if (BUILD.files.includes(pathname)) event.respondWith(keptFile(request));
});

async function keepBuild() {
  const cache = await caches.open(BUILD.id);
  await cache.addAll([PAGE, ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOldBuilds() {
  const old = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(old.map((id) => caches.delete(id)));
  await self.clients.claim();
}

const kept = (request) => caches.match(request, { cacheName: BUILD.id, ignoreVary: true });

async function keptFile(request) {
  return (await kept(request)) ?? fetch(request);
}

/** The page comes from the server when it answers, so a new release shows at the next launch. */
async function newestPage(request) {
  const fetched = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS));
  const response = await Promise.race([fetched.catch(() => undefined), tooSlow]);
  if (response && response.status < 500) return response;
  return (await kept(PAGE)) ?? fetched;
}
