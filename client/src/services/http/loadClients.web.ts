import type * as Phone from "./loadClients";

/** No screen needs the server to open, so a browser fetches them for its first request. */
export const loadClients: typeof Phone.loadClients = () => import("./clients");
