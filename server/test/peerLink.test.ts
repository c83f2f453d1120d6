import { Server } from "socket.io";
import { expect, onTestFinished, test } from "vitest";
import { createLogger } from "../src/lib/logger";
import { linkToPeers } from "../src/realtime/peerLink";
import { freshDatabase, openTestDatabase, TEST_DATABASE_URL } from "./support/databases";
import { eventually } from "./support/phones";

test.runIf(TEST_DATABASE_URL)("messages of every size around NOTIFY's limit arrive", async () => {
  const place = await freshDatabase();
  const database = await openTestDatabase(place.env);
  const heard = [];
  const link = () =>
    linkToPeers(new Server(), database.openPool(3), createLogger("silent"), {
      receive: (text) => heard.push(text.length),
      afterGap: () => heard.push("gap"),
    });
  const [sender, receiver] = [await link(), await link()];
  onTestFinished(async () => {
    await Promise.all([sender.end(), receiver.end(), database.close()]);
    await place.remove();
  });

  for (let length = 7880; length < 7960; length++) {
    sender.send("x".repeat(length));
    await eventually(() => expect(heard.at(-1)).toBe(length));
  }
});
