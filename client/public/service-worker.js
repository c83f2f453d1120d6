// Keeps the web build's own files, so that it opens offline. Family data never passes through here.
// The page comes from the same cache as its scripts, and a new build takes over only once all of it
// has arrived, so an interrupted update leaves the last one working.

/* global BUILD -- the build puts its id and file list at the top of this file. */
const FILES = ["/", ...BUILD.files];

self.importScripts("/notice-taps.js");

self.addEventListener("install", (event) => event.waitUntil(keepBuild()));
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== location.origin) return;
  if (FILES.includes(pathname)) event.respondWith(keptFile(request));
});

async function keepBuild() {
  const cache = await caches.open(BUILD.id);
  await cache.addAll(FILES);
  await self.skipWaiting();
}

async function dropOldBuilds() {
  const old = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(old.map((id) => caches.delete(id)));
  await self.clients.claim();
}

async function keptFile(request) {
  const options = { cacheName: BUILD.id, ignoreSearch: true, ignoreVary: true };
  return (await caches.match(request, options)) ?? fetch(request);
}
