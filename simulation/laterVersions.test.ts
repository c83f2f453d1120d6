/** What a phone does with records, fields and changes that a later version brought. */
import { GOAL, GUARDIAN, TEEN } from "@family-trail/core/testing";
import { expect, test, vi } from "vitest";
import { accountWiped } from "@/src/store/accountSlice";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectHasUnread, selectParked } from "@/src/store/selectors";
import { countTicks, scene, tickOf } from "./scene";
import { signedInPhone, type SimulatedPhone } from "./simulatedPhone";
import type { World } from "./world";

/** A new phone, whose first sync is edited on its way. */
async function phoneThatReceives(world: World, edit: (answer) => void) {
  const receive = world.receive.bind(world);
  const edited = vi.spyOn(world, "receive").mockImplementation(async (...request) => {
    const reply = await receive(...request);
    if (reply.body.data.patch.family) edit(reply.body.data);
    return reply;
  });
  const phone = await signedInPhone(world, GUARDIAN);
  edited.mockRestore();
  return phone;
}

function rewriteDisk({ disk }: SimulatedPhone, from: string, to: string): void {
  for (const [key, text] of disk) disk.set(key, text.replace(from, to));
}

test("unknown fields outlast a restart and an edit", async () => {
  const { world, swim, pass } = await scene();
  const phone = await phoneThatReceives(world, ({ patch }) => {
    patch.family.motto = "Onwards";
    patch.steps[swim].plans[0].plan.season = "summer";
    patch.steps[swim].colour = "teal";
  });
  phone.setOnline(false);
  phone.commit({ type: "step.edit", stepId: swim, fields: { title: "Dive" } });
  await pass();
  phone.launch();
  await pass();
  expect(phone.data.family).toMatchObject({ motto: "Onwards" });
  expect(phone.data.steps[swim]).toMatchObject({
    title: "Dive",
    colour: "teal",
    plans: [{ plan: { season: "summer" } }],
  });
  expect(selectHasUnread(phone.state)).toBe(false);
});

test("an unreadable record stops nothing, and is read once the app can", async () => {
  const { world, swim, read, pass } = await scene();
  const phone = await phoneThatReceives(world, ({ patch, pushes }) => {
    patch.steps[swim].plans[0].plan.recurrence = "tidal";
    pushes.push({ kind: "postcard" });
  });
  phone.commit(tickOf(read, 0, TEEN));
  await pass();
  phone.launch();
  await pass();
  expect(Object.keys(phone.data.steps)).toEqual([read]);
  expect(countTicks(await world.readFamily(), read)).toBe(1);
  expect(phone.state.health.connection).toBe("online");
  expect(selectHasUnread(phone.state)).toBe(true);

  rewriteDisk(phone, "tidal", "daily");
  Object.assign(phone, { isOnline: false }).launch();
  await pass();
  expect(phone.data).toEqual(await world.readFamily());
  expect(selectHasUnread(phone.state)).toBe(false);
});

test("an unreadable record gives way to its next version, and an unknown table is kept", async () => {
  const { world, phone: other, pass } = await scene();
  const phone = await phoneThatReceives(world, ({ patch }) => {
    patch.goals[GOAL].category = "sailing";
    patch.pets = { rex: { name: "Rex" } };
  });
  other.commit({ type: "goal.edit", goalId: GOAL, fields: { title: "Swim a length" } });
  await pass();
  expect(phone.data).toEqual(await world.readFamily());
  const stored = [...phone.disk.values()].join();
  expect(stored).not.toContain("sailing");
  expect(stored).toContain("Rex");
});

test("a phone that cannot read the family itself asks for an update", async () => {
  const { world } = await scene();
  const phone = await phoneThatReceives(world, ({ patch }) => (patch.family.name = ["Ours"]));
  expect(phone.state.health.connection).toBe("appOutdated");
});

test("a queued change of an unknown kind is parked whole, and the rest are sent", async () => {
  const { world, phone, swim, pass } = await scene();
  phone.setOnline(false);
  phone.commit({ type: "family.rename", name: "Ours" }, tickOf(swim));
  await pass();
  rewriteDisk(phone, "family.rename", "family.motto");
  for (let launch = 1; launch <= 2; launch++) {
    Object.assign(phone, { isOnline: true }).launch();
    await pass();
    expect(selectParked(phone.state)).toMatchObject([
      { change: { type: "family.motto", name: "Ours" } },
    ]);
  }
  expect(countTicks(await world.readFamily(), swim)).toBe(1);
});

test("an unknown preference is kept until a wipe, which takes it too", async () => {
  const { phone, pass } = await scene();
  phone.app.store.dispatch(prefsChanged({ nickname: "Mimi" }));
  await pass();
  phone.launch();
  await pass();
  expect(phone.state.prefs).toMatchObject({ nickname: "Mimi" });
  phone.app.store.dispatch(accountWiped(null));
  await pass();
  expect([...phone.disk].join()).not.toContain("Mimi");
});
