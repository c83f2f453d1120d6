/** Saves a small made-up phone as this release stores it, for later releases to prove that they open. */
import { GUARDIAN, KID, TEEN } from "@family-trail/core/testing";
import { writeFileSync } from "node:fs";
import { prefsChanged } from "@/src/store/prefsSlice";
import project from "../package.json" with { type: "json" };
import { TINY_JPEG } from "../server/test/support/pictures";
import { scene, tickOf } from "./scene";
import { signedInPhone } from "./simulatedPhone";
import { FIRST_DAY } from "./world";

const { world, phone, swim, read, pass } = await scene();
const other = await signedInPhone(world, GUARDIAN);
phone.commit(
  tickOf(swim, 1),
  tickOf(swim, 70),
  { type: "cheer.send", stepId: swim, date: "2027-02-28", toId: KID, emoji: "👏" },
  { type: "review.write", weekStart: "2027-02-22", text: "We all went swimming." },
  { type: "photo.set", memberId: KID, jpeg: TINY_JPEG },
);
await pass();

// One change is refused, because its member is removed meanwhile, and one stays in the queue.
phone.setOnline(false);
phone.commit({ type: "occurrence.hand", stepId: swim, date: FIRST_DAY, toId: TEEN });
other.commit({ type: "member.remove", memberId: TEEN });
await pass();
phone.setOnline(true);
await pass();
phone.setOnline(false);
phone.commit(tickOf(swim), { type: "step.edit", stepId: read, fields: { title: "Read aloud" } });
phone.app.store.dispatch(prefsChanged({ tourDone: true, quietStart: "20:30" }));
await pass();

writeFileSync(
  new URL(`fixtures/phone-${project.version}.json`, import.meta.url),
  `${JSON.stringify(Object.fromEntries(phone.disk), null, 2)}\n`,
);
