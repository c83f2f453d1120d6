import { existsSync } from "node:fs";
import path from "node:path";
import { connectToRead, hasDatabase, placeOf } from "../lib/database";
import { LaunchError } from "../lib/errors";
import { appleSettingsOf, googleSettingsOf } from "../services/accounts/identity/providerSettings";
import {
  appleProvider,
  googleProvider,
  ProviderRefusal,
  type RemoteProvider,
} from "../services/accounts/identity/remoteProvider";
import type { Settings } from "../settings";

type Finding = [verdict: "ok" | "note" | "FIX", words: string];

async function checkDatabase(settings: Settings): Promise<Finding> {
  const place = placeOf(settings);
  if (!hasDatabase(settings)) return ["note", `The first start will make a database in ${place}.`];
  await (await connectToRead(settings)).close();
  return ["ok", `The database in ${place} opens.`];
}

function checkWebApp({ WEB_DIR }: Settings): Finding {
  return existsSync(path.join(WEB_DIR, "index.html"))
    ? ["ok", "The web app is there."]
    : ["note", `There is no web app in ${WEB_DIR}. In a checkout, npm start builds it.`];
}

function checkAddress({ PUBLIC_URL, TRUSTED_PROXIES }: Settings): Finding {
  if (!PUBLIC_URL) return ["FIX", "Set PUBLIC_URL to the https:// address that phones will use."];
  if (!PUBLIC_URL.startsWith("https:")) {
    return ["FIX", "PUBLIC_URL must start with https://, since phones refuse plain HTTP."];
  }
  if (new URL(PUBLIC_URL).pathname !== "/") {
    return ["FIX", "PUBLIC_URL must have no path: the server needs a domain of its own."];
  }
  return TRUSTED_PROXIES === 0
    ? ["FIX", "Set TRUSTED_PROXIES to the number of proxies that provide HTTPS, usually 1."]
    : ["ok", `Phones will use ${PUBLIC_URL}`];
}

function checkSignIn(settings: Settings): Finding | undefined {
  if (!settings.GOOGLE_CLIENT_ID && !settings.APPLE_SERVICES_ID) {
    return ["FIX", "Set up Google or Apple. Until then, only this computer can sign in."];
  }
  return settings.HOME_NETWORK_TRIAL ? ["FIX", "Unset HOME_NETWORK_TRIAL."] : undefined;
}

/** Offers a made-up code. A provider that knows us objects to the code, and not to us. */
async function checkProvider(
  name: string,
  provider: RemoteProvider | undefined,
  { PUBLIC_URL = "https://your-domain" }: Settings,
): Promise<Finding> {
  if (!provider) return ["note", `${name} sign-in is not set up.`];
  const callback = new URL("/auth/callback", PUBLIC_URL).href;
  for (const clientId of provider.audiences) {
    try {
      await provider.redeem(clientId, { code: "made-up", redirect_uri: callback });
    } catch (error) {
      if (!(error instanceof ProviderRefusal)) {
        return ["FIX", `${name} does not answer. This machine must reach ${provider.issuers[0]}`];
      }
      if (error.blamesSettings) {
        const advice = `Compare the ${name.toUpperCase()}_ settings with its console`;
        return ["FIX", `${name} refuses the client ${clientId} (${error.code}). ${advice}.`];
      }
    }
  }
  return ["ok", `${name} does not object to the credentials. Its console must list ${callback}`];
}

/** `family-trail check`: says in plain words what phones still need, and changes nothing. */
export async function check(settings: Settings): Promise<void> {
  const checks: (() => Finding | undefined | Promise<Finding>)[] = [
    () => checkDatabase(settings),
    () => checkWebApp(settings),
    () => checkAddress(settings),
    () => checkSignIn(settings),
    () => {
      const google = googleSettingsOf(settings);
      return checkProvider("Google", google && googleProvider(google), settings);
    },
    () => {
      const apple = appleSettingsOf(settings);
      return checkProvider("Apple", apple && appleProvider(apple), settings);
    },
  ];
  let isReady = true;
  for (const each of checks) {
    const finding = await Promise.resolve()
      .then(each)
      .catch((error: unknown): Finding => {
        if (error instanceof LaunchError) return ["FIX", error.message];
        throw error;
      });
    if (finding) console.log(`${finding[0].padEnd(5)}${finding[1]}`);
    isReady &&= finding?.[0] !== "FIX";
  }
  if (!isReady) throw new LaunchError("Phones cannot sign in yet. Mend the lines marked FIX.");
  console.log("The settings have all that phones need to sign in.");
}
