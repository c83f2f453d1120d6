import { buildWeb } from "./lib/build";
import { command } from "./lib/run";

command(async () => {
  await buildWeb("release");
  await import("./family-trail");
});
