import type { ServerContext } from "../context";
import type { Route } from "../lib/route";
import type { Identity } from "../services/accounts/identity";
import type { SyncService } from "../services/sync";
import { crashRoute } from "./crash";
import { familyRoutes } from "./family";
import { healthRoute } from "./health";
import { signInRoutes } from "./signInRoutes";
import { syncRoutes } from "./sync";

/** Sync comes first, because Express tries routes in order and ticks are most of the traffic. */
export function allRoutes(context: ServerContext, sync: SyncService, identity: Identity): Route[] {
  return [
    ...syncRoutes(context, sync),
    healthRoute(context),
    ...signInRoutes(context, identity),
    ...familyRoutes(context, identity),
    crashRoute(context),
  ];
}
