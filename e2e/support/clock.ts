import { type Day, dayOf, momentOf } from "@family-trail/core";
import type { BrowserContext } from "@playwright/test";

/** A Wednesday. Every test starts at nine in the morning of this day, unless it sets `startsAt`. */
export const TODAY = "2027-03-03";

/** One running clock for the server and every browser of a test. */
export class TestClock {
  private offset: number;
  private readonly browsers = new Set<BrowserContext>();

  constructor(start: Date) {
    this.offset = start.getTime() - Date.now();
  }

  now = (): number => Date.now() + this.offset;

  today = (): Day => dayOf(this.now());

  async drive(browser: BrowserContext): Promise<void> {
    await browser.clock.install({ time: this.now() });
    this.browsers.add(browser.on("close", () => this.browsers.delete(browser)));
  }

  /** Jumps ahead as a sleeping phone does: each timer that fell due fires once. */
  async advance(ms: number): Promise<void> {
    this.offset += ms;
    await Promise.all([...this.browsers].map((browser) => browser.clock.fastForward(ms)));
  }

  /** Lets time pass with the phones awake, so that timers set by timers fire too. */
  async run(ms: number): Promise<void> {
    this.offset += ms;
    await Promise.all([...this.browsers].map((browser) => browser.clock.runFor(ms)));
  }

  moveTo(day: Day, time = "09:00"): Promise<void> {
    return this.advance(momentOf(day, time).getTime() - this.now());
  }
}
