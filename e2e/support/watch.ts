import type { BrowserContext } from "@playwright/test";

/** Notes every uncaught error, and every request or socket to a host that is not allowed. */
export function watchForFaults(browser: BrowserContext, origins: string[], faults: string[]): void {
  const hosts = origins.map((origin) => new URL(origin).host);
  function checkAddress(address: string) {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && !hosts.includes(host)) faults.push(`Called ${address}`);
  }
  browser.on("request", (request) => checkAddress(request.url()));
  browser.on("page", (page) => page.on("websocket", (socket) => checkAddress(socket.url())));
  browser.on("weberror", (thrown) => faults.push(thrown.error().stack || thrown.error().message));
}
