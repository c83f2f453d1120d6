// Part of the service worker. It hands a tapped notice's target to the page.

/** The target of a tap that had to open the app, until its page listens. */
let waitingTarget = null;

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});

self.addEventListener("message", ({ data, source }) => {
  if (data !== "listening for taps" || !waitingTarget) return;
  source.postMessage(waitingTarget);
  waitingTarget = null;
});

async function openTarget(target) {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (page) {
    page.postMessage(target);
    return page.focus();
  }
  waitingTarget = target;
  return self.clients.openWindow("/");
}
