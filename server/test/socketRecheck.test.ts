import { expect, onTestFinished, test, vi } from "vitest";
import { hashToken } from "../src/services/accounts/sessions";
import { closingOf, DAY, launchWorld } from "./support/households";
import { eventually, TODAY } from "./support/phones";

/** Two connected phones whose checks at connecting are over, and a way to let a minute pass. */
async function connectedPhones() {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const world = await launchWorld();
  onTestFinished(() => (vi.useRealTimers(), world.server.close()));
  const authenticate = vi.spyOn(world.server.context, "authenticate");
  const checksDone = (count) =>
    eventually(() =>
      expect(
        authenticate.mock.settledResults.filter(({ type }) => type !== "incomplete"),
      ).toHaveLength(count),
    );
  const { organizer, teen } = await world.household();
  const sockets = [await organizer.connect(), await teen.connect()];
  onTestFinished(() => sockets.forEach((socket) => socket.disconnect()));
  await checksDone(4);
  async function passMinute() {
    const before = authenticate.mock.calls.length;
    vi.advanceTimersByTime(60_000);
    await checksDone(before + 2);
  }
  return { world, teen, sockets, authenticate, passMinute };
}

test("a socket whose session has expired is closed within a minute", async () => {
  const { world, sockets, passMinute } = await connectedPhones();
  const closings = sockets.map(closingOf);
  world.advance(401 * DAY);
  await passMinute();
  expect(await Promise.all(closings)).toEqual(["signed_out", "signed_out"]);
});

test("a socket that missed its order to close is closed, and the others stay", async () => {
  const { world, teen, sockets, passMinute } = await connectedPhones();
  const closing = closingOf(sockets[1]);
  await world.server.context.prisma.session.delete({ where: { id: hashToken(teen.token) } });
  await passMinute();
  expect(await closing).toBe("signed_out");
  expect(sockets[0].connected).toBe(true);
});

test("a check that the database fails to answer closes nothing", async () => {
  const { teen, sockets, authenticate, passMinute } = await connectedPhones();
  authenticate.mockRejectedValue(new Error("The database is away."));
  await passMinute();
  const heard = sockets.map((socket) => new Promise((resolve) => socket.onAny(resolve)));
  await teen.change({ type: "review.write", weekStart: TODAY, text: "Still here" });
  expect(await Promise.all(heard)).not.toContain("session:closed");
});
