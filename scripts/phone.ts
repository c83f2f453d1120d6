import { randomBytes } from "node:crypto";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { renderANSI } from "uqr";
import { buildWeb } from "./lib/build";
import { command, startTool } from "./lib/run";
import { launchTryOut } from "./lib/tryOut";

const LOOPBACK = "127.0.0.1";
/** The private ranges, likeliest for a home network first. */
const HOME_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function homeAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((all) => all ?? []);
  const [found] = HOME_RANGES.flatMap((range) => addresses.filter((a) => range.test(a.address)));
  if (!found) throw new Error("This computer is on no home network. Name its address with --host.");
  return found.address;
}

function showCode(title: string, link: string) {
  console.log(`\n${title}: ${link}\n${renderANSI(link, { border: 2 })}`);
}

command(async () => {
  const { values } = parseArgs({
    options: { host: { type: "string" }, "metro-port": { type: "string", default: "8081" } },
  });
  const host = values.host ?? homeAddress();
  const key = randomBytes(12).toString("base64url");

  await buildWeb("release");
  const { url, link } = await launchTryOut({
    HOST: host,
    HOME_NETWORK_TRIAL: "true",
    LOCAL_SIGN_IN_KEY: key,
  });

  const reach = host === LOOPBACK ? "--localhost" : "--lan";
  const metro = startTool("expo", ["start", "--go", reach, "--port", values["metro-port"]], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      // Or Expo downloads a debugger, in processes of its own that outlive it.
      EXPO_UNSTABLE_HEADLESS: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_SERVER_URL: url,
      EXPO_PUBLIC_LOCAL_SIGN_IN_KEY: key,
    },
  });
  metro.stdout?.pipe(process.stdout);
  metro.on("exit", (code) => process.exit(code ?? 1));

  showCode("In the phone's browser", link);
  showCode("As an app, in Expo Go", `exp://${host}:${values["metro-port"]}`);
  console.log(`\nThe local sign-in key is ${key}`);
  console.log("This is plain HTTP on your network: enter nothing real. Ctrl-C throws it all away.");
});
