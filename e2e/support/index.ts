import { type ChangeDraft, type FamilyData, idFromBytes, momentOf } from "@family-trail/core";
import { type DemoFamily, demoFamily } from "@family-trail/core/sample";
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from "@playwright/test";
import { randomBytes } from "node:crypto";
import type { Prefs } from "@/src/store/prefsSlice";
import { seedFamily } from "../../server/src/services/accounts/seeding";
import { TestClock, TODAY } from "./clock";
import { type TestServer, withServer } from "./server";
import { givePrefs, giveSession } from "./session";
import { watchForFaults } from "./watch";

export { expect, TODAY };

interface PhoneOptions extends BrowserContextOptions {
  /** The phone's own preferences. The tour counts as done unless these say otherwise. */
  prefs?: Partial<Prefs>;
}

export interface SeededFamily {
  /** A new browser, signed in as this member, with the app open. */
  open(memberId: string, options?: PhoneOptions): Promise<Page>;
  /** Makes changes as this member would on another phone. */
  send(memberId: string, ...drafts: ChangeDraft[]): Promise<void>;
  /** What the server holds now. */
  read(): Promise<FamilyData>;
}

interface Options {
  startsAt: Date;
  serverEnv: Record<string, string>;
  /** Origins besides the server's that a browser may call. */
  otherOrigins: string[];
}

interface Fixtures {
  clock: TestClock;
  /** The real server, on a database of this test's own. */
  server: TestServer;
  /** Uncaught errors and calls to other origins. A test that ends with any fails. */
  faults: string[];
  adopt(browser: BrowserContext): Promise<void>;
  /** A new browser, signed out, with the app open at the server's link. */
  newPhone(options?: PhoneOptions & { token?: string }): Promise<Page>;
  /** Stores a family. The local sign-in knows its members by their names. */
  seed(data: FamilyData): Promise<SeededFamily>;
  demo: SeededFamily & DemoFamily;
}

export const test = base.extend<Options & Fixtures>({
  startsAt: [momentOf(TODAY, "09:00"), { option: true }],
  serverEnv: [{}, { option: true }],
  otherOrigins: [[], { option: true }],

  clock: ({ startsAt }, use) => use(new TestClock(startsAt)),

  server: ({ serverEnv, clock }, use) => withServer(serverEnv, clock, use),

  faults: async ({ server: _startedFirst }, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, "uncaught errors and calls to other origins").toEqual([]);
  },

  adopt: ({ server, otherOrigins, faults, clock }, use) =>
    use(async (browser) => {
      watchForFaults(browser, [server.url, ...otherOrigins], faults);
      await clock.drive(browser);
    }),

  context: async ({ context, adopt }, use) => {
    await adopt(context);
    await use(context);
  },

  newPhone: async ({ browser, server, adopt }, use) => {
    const phones: BrowserContext[] = [];
    await use(async ({ prefs, token, ...options } = {}) => {
      const phone = await browser.newContext(options);
      phones.push(phone);
      await adopt(phone);
      await givePrefs(phone, { tourDone: true, ...prefs });
      if (token) await giveSession(phone, server.url, token);
      const page = await phone.newPage();
      await page.goto(server.link);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  seed: ({ server, newPhone, clock }, use) =>
    use(async (data) => {
      const tokens = await seedFamily(server.context, data);
      function tokenOf(memberId: string) {
        const token = tokens[memberId];
        if (!token) throw new Error(`Member ${memberId} has no sign-in.`);
        return token;
      }
      return {
        open: (memberId, options) => newPhone({ ...options, token: tokenOf(memberId) }),
        read: () => server.context.families.read(data.family.id),
        async send(memberId, ...drafts) {
          const made = { at: clock.now(), day: clock.today() };
          const changes = drafts.map((d) => ({ ...d, ...made, id: idFromBytes(randomBytes(16)) }));
          const sender = { familyId: data.family.id, memberId };
          const { results } = await server.sync.push(sender, { since: "", changes });
          expect(results).toEqual(changes.map(({ id }) => ({ id })));
        },
      };
    }),

  demo: async ({ seed, clock }, use) => {
    const demo = demoFamily({ today: clock.today() });
    await use({ ...demo, ...(await seed(demo.data)) });
  },
});
