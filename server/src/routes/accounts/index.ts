import type { AccountsService, ServerContext } from "../../context";
import { crashRoutes } from "./crash";
import { familyRoutes } from "./family";
import { signInRoutes } from "./signInRoutes";
import { membersLeft } from "../../services/accounts/departures";
import { createIdentity } from "../../services/accounts/identity";
import { cleanChange, vetChange } from "../../services/accounts/photos";
import { authenticate } from "../../services/accounts/sessions";
import { sweep } from "../../services/accounts/sweep";
import { checkTransport } from "../../services/accounts/transport";

export function createAccounts(context: ServerContext): AccountsService {
  const { settings } = context;
  const identity = createIdentity(context);
  const { localKey } = identity;
  return {
    routes: [
      ...signInRoutes(context, identity),
      ...familyRoutes(context, identity),
      ...crashRoutes(context),
    ],
    familyHooks: { vetChange, cleanChange, membersLeft },
    authenticate: (token) => authenticate(context, token),
    checkTransport: (request) => checkTransport(settings, request),
    loopbackOnly: localKey !== undefined && !settings.HOME_NETWORK_TRIAL,
    // A fragment is never sent to a server, so the key reaches no log.
    link: (url) =>
      localKey ? `${url}/#key=${encodeURIComponent(localKey)}` : (settings.PUBLIC_URL ?? url),
    sweep: () => sweep(context, identity),
  };
}
