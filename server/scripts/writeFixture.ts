// Writes this release's stored-data fixture: a dump of a made-up family, and what it should read as.
// Run it once per release, with TEST_DATABASE_URL set and pg_dump on the PATH.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { currentPlan, goalDraft, logOf } from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import rootPackage from "../../package.json" with { type: "json" };
import { seedFamily } from "../src/services/accounts/seeding";
import { networkAccess } from "../test/support/backends";
import { freshDatabase, launchTestServer } from "../test/support/harness";

const database = await freshDatabase();
const { DATABASE_URL } = database.env;
if (!DATABASE_URL) throw new Error("Set TEST_DATABASE_URL.");
const now = Date.UTC(2027, 2, 1, 9);
const server = await launchTestServer({ database, clock: () => now });

const family = new TestFamily("2027-03-01");
const date = family.today;
const kidStep = family.addStep("Float", { firstDay: "2027-02-20" });
const teenStep = family.addStep("Lifeguard", { ownerId: TEEN });
const fields = { memberId: KID, from: "2027-03-08", to: "2027-03-10", cancelled: false };
family
  .tick(kidStep, "2027-02-27")
  .tick(kidStep)
  .tick(teenStep, date, TEEN)
  .do({ type: "occurrence.skip", stepId: kidStep, date: "2027-03-02", skipped: true })
  .do({ type: "occurrence.hand", stepId: kidStep, date: "2027-03-03", toId: TEEN })
  .do({ type: "rest.set", restId: idOf("rest"), fields })
  .do({ type: "photo.set", memberId: KID, jpeg: null })
  .do({ type: "goal.edit", goalId: GOAL, fields: { notes: "Made up." } })
  .do({ type: "review.write", weekStart: date, text: "Mia floated." });

// Records with a past: plans that changed, deletions made and undone, and a purged adult's work.
const sharedStep = family.addStep("Pack the bag", { ownerId: GUARDIAN, firstDay: "2027-02-20" });
const deletedStep = family.addStep("Kick", { recurrence: "weekly", weekdays: [1, 3] });
const onceStep = family.addStep("Badge", { recurrence: "once" }, { dueDate: "2027-03-04" });
const step = family.data.steps[sharedStep];
const plan = step && { ...currentPlan(step), ownerId: KID, targetCount: 12 };
family.tick(sharedStep, "2027-02-26", GUARDIAN).tick(deletedStep).tick(onceStep, "2027-03-04");
const seen = logOf(family.data, onceStep)
  .ticks()
  .map((tick) => ({ date: tick.date, tag: tick.tag }));
family
  .do({ type: "tick.unset", stepId: onceStep, seen })
  .tick(onceStep, "2027-03-04")
  .do({ type: "cheer.send", stepId: kidStep, date, toId: KID, emoji: "👏" }, { by: GUARDIAN })
  .do({ type: "step.edit", stepId: sharedStep, fields: {}, plan }, { day: "2027-03-02" })
  .do({ type: "step.delete", stepId: deletedStep, deleted: true })
  .do({ type: "step.delete", stepId: onceStep, deleted: true })
  .do({ type: "step.delete", stepId: onceStep, deleted: false })
  .do(goalDraft(idOf("archived"), { title: "Read a book", childId: TEEN }))
  .do({ type: "goal.archive", goalId: idOf("archived"), archived: true })
  .do(goalDraft(idOf("deleted"), { title: "Tie laces", childId: KID }))
  .do({ type: "goal.delete", goalId: idOf("deleted"), deleted: true });

const tokens = await seedFamily(server.context, family.data);
const token = tokens[ORGANIZER];
const organizer = { familyId: family.data.family.id, memberId: ORGANIZER };
const { cursor } = await server.sync.pull(organizer);
const changes = [
  { ...family.envelope(), type: "cheer.send", stepId: teenStep, date, toId: TEEN, emoji: "❤️" },
  { ...family.envelope(), type: "member.purge", memberId: GUARDIAN },
];
await server.sync.push(organizer, { since: cursor, changes });
async function call(method: string, path: string, body?: object) {
  return Object((await networkAccess(server.url).request({ method, path, token, body })).body).data;
}
const code = await call("POST", "/family/codes", { kind: "adult" });
const exported = await call("GET", "/family/export");
const data = await server.context.families.read(family.data.family.id);
await server.close();

const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", "--no-privileges", DATABASE_URL]);
await database.remove();

const folder = new URL(`../test/fixtures/${rootPackage.version}/`, import.meta.url);
mkdirSync(folder, { recursive: true });
const statements = String(dump).replace(/^(--.*|\\.*|SELECT pg_catalog.set_config.*)?\n/gm, "");
writeFileSync(new URL("database.sql", folder), `-- A made-up family.\n${statements}`);
const expected = { now, tokens, cursor, changes, code, data, exported };
writeFileSync(new URL("expected.json", folder), JSON.stringify(expected));
