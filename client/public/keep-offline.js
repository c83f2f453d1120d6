addEventListener("load", () => {
  // Without a service worker (a private window, plain HTTP) the app only needs a connection to open.
  navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
});
