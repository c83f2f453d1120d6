import { buildWeb } from "./lib/build";
import { command } from "./lib/run";
import { launchTryOut } from "./lib/tryOut";

command(async () => {
  await buildWeb("release");
  const { link } = await launchTryOut();
  console.log(`The demo is ready: ${link}`);
  console.log("Its family is made up. Ctrl-C ends it and throws everything away.");
});
