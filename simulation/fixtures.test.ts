import { logOf } from "@family-trail/core";
import { idOf, KID, ORGANIZER } from "@family-trail/core/testing";
import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { openDisk } from "@/src/services/storage/disk";
import { sizeOfJpeg } from "../server/test/support/pictures";
import { memoryStorage } from "./memoryStorage";

const folder = new URL("fixtures/", import.meta.url);

const phones = readdirSync(folder).filter((name) => name.startsWith("phone-"));

test.each(phones)("%s opens whole", async (name) => {
  const entries = Object.entries<string>(JSON.parse(readFileSync(new URL(name, folder), "utf8")));
  const { damaged, state } = await openDisk(memoryStorage(new Map(entries)));
  const { visible, queue, parked } = state.localCopy;
  const swimming = logOf(visible, idOf("swim"));

  expect(damaged).toBe(false);
  expect(state.account).toMatchObject({ status: "inFamily", memberId: ORGANIZER });
  expect(state.prefs).toMatchObject({ tourDone: true, quietStart: "20:30" });
  expect(queue.map(({ change }) => change.type)).toEqual(["tick.set", "step.edit"]);
  expect(parked).toMatchObject([{ refusal: { code: "memberRemoved" } }]);
  expect(Object.keys(visible.members)).toHaveLength(4);
  expect(Object.values(visible.goals)).toMatchObject([{ title: "Learn to swim" }]);
  expect(Object.values(visible.reviews)).toMatchObject([{ text: "We all went swimming." }]);
  expect(visible.steps[idOf("read")].title).toBe("Read aloud");
  expect(sizeOfJpeg(visible.photos[KID].jpeg)).toEqual({ width: 8, height: 8 });
  expect(swimming.ticks().map(({ date }) => date)).toEqual([
    "2027-02-28",
    "2026-12-21",
    "2027-03-01",
  ]);
  expect(swimming.cheers()).toMatchObject([{ emoji: "👏", fromId: ORGANIZER, toId: KID }]);
});
