// One family's first minutes in a real WebKit. Each check goes on from the one before.
import { allTicks, childrenOf, dayOf, goalDraft, stepDraft } from "@family-trail/core";
import { idOf } from "@family-trail/core/testing";
import assert from "node:assert/strict";
import { startMockProviders } from "../../server/test/support/mockProviders";
import { addressSettings } from "../support/address";
import { TestClock } from "../support/clock";
import { withServer } from "../support/server";
import { openWebKit } from "./browser";

const TICKED_ROW = '[role=checkbox][aria-label^="Brush teeth"][aria-checked=true]';

function checksOn(server, mocks, { driver, find, press, type, waitFor }) {
  const { prisma, families } = server.context;
  const family = async () => families.read((await prisma.account.findFirstOrThrow()).familyId);
  return {
    async "signs in through the provider's page"() {
      await driver.get(server.link);
      await press("Start a family");
      await press("Continue with Google");
      await find('input[aria-label="Your full name"]');
      assert.equal(await prisma.session.count(), 1);
    },

    async "keeps the consent form when the provider is cancelled"() {
      mocks.google.server.service.once("beforeAuthorizeRedirect", ({ url }) => {
        url.searchParams.delete("code");
        url.searchParams.set("error", "access_denied");
      });
      await press("I am the parent");
      await type("Your full name", "Sam Rivera");
      await driver.executeScript("window.hasStayed = true");
      await press("Confirm and agree");
      await waitFor(
        () =>
          driver
            .executeScript("return !window.hasStayed && location.pathname === '/'")
            .catch(() => false),
        "the way back",
      );
      assert.equal(
        await (await find('input[aria-label="Your full name"]')).getAttribute("value"),
        "Sam Rivera",
      );
    },

    async "gives consent and starts a family"() {
      await press("Confirm and agree");
      await type("Family name", "Made-up family");
      await type("Your name", "Sam");
      await type("Child's name", "Mia");
      await press("Create family");
      await press("Skip tour");
      assert.equal((await prisma.consentRecord.findFirstOrThrow()).signatureName, "Sam Rivera");
    },

    async "ticks a step"() {
      const data = await family();
      const [{ id: childId }] = childrenOf(data);
      const [goalId, stepId, day] = [idOf("goal"), idOf("step"), dayOf(Date.now())];
      const changes = [
        goalDraft(goalId, { title: "Calm mornings", childId }),
        stepDraft(
          { goalId, stepId },
          { title: "Brush teeth" },
          { ownerId: childId, firstDay: day, recurrence: "daily", targetCount: 9 },
        ),
      ].map((draft, index) => ({ ...draft, id: idOf(`change${index}x`), at: Date.now(), day }));
      await server.sync.push(
        { familyId: data.family.id, memberId: data.family.organizerId },
        { since: "", changes },
      );
      await press("Brush teeth");
      await find(TICKED_ROW);
      await waitFor(async () => allTicks(await family()).length === 1, "the tick on the server");
    },

    async "starts again without the server"() {
      await waitFor(
        () => driver.executeScript("return !!navigator.serviceWorker.controller"),
        "the service worker",
      );
      await server.close();
      await driver.get("about:blank");
      await driver.get(server.link);
      await find(TICKED_ROW);
      await waitFor(
        () => driver.executeScript("return document.body.innerText.includes('Offline')"),
        "the banner",
      );
    },
  };
}

const mocks = await startMockProviders();
const browser = await openWebKit();
const counts = { passed: 0, failed: 0 };
await withServer(
  { ...mocks.env, ...(await addressSettings()) },
  new TestClock(new Date()),
  async (server) => {
    for (const [name, check] of Object.entries(checksOn(server, mocks, browser))) {
      const failure = counts.failed ? "an earlier check failed" : await check().catch(String);
      console.log(failure ? `✘ ${name}: ${failure}` : `✓ ${name}`);
      counts[failure ? "failed" : "passed"]++;
    }
  },
);
await Promise.all([browser.close(), mocks.stop()]);
console.log(`${counts.passed} passed, ${counts.failed} failed`);
process.exit(counts.failed ? 1 : 0);
