import type { AccountsService, ServerContext } from "../../context";
import { crashRoutes } from "../../routes/accounts/crash";
import { familyRoutes } from "../../routes/accounts/family";
import { signInRoutes } from "../../routes/accounts/signInRoutes";
import { membersLeft } from "./departures";
import { createIdentity } from "./identity";
import { cleanChange, vetChange } from "./photos";
import { authenticate } from "./sessions";
import { sweep } from "./sweep";
import { checkTransport } from "./transport";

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
