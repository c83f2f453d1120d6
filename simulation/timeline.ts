import { setImmediate as afterPromises } from "node:timers/promises";

interface Appointment {
  at: number;
  callback(): unknown;
}

/** Simulated time. One thing happens at a time, so a seed always gives the same run. */
export class Timeline {
  private appointments: Appointment[] = [];

  constructor(public now: number) {}

  /** Gives a function that cancels. */
  after(delayMs: number, callback: () => unknown): () => void {
    const appointment = { at: this.now + Math.ceil(delayMs), callback };
    const index = this.appointments.findLastIndex(({ at }) => at <= appointment.at);
    this.appointments.splice(index + 1, 0, appointment);
    return () => (this.appointments = this.appointments.filter((each) => each !== appointment));
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.after(delayMs, resolve));
  }

  /** Time in which nothing happens, as when every phone sleeps through a night. */
  skip(durationMs: number): void {
    this.now += durationMs;
    for (const appointment of this.appointments) appointment.at += durationMs;
  }

  async pass(durationMs: number): Promise<void> {
    const end = this.now + durationMs;
    await afterPromises();
    for (let next = this.appointments[0]; next && next.at <= end; next = this.appointments[0]) {
      this.appointments.shift();
      this.now = next.at;
      await Promise.all([next.callback(), afterPromises()]);
    }
    this.now = end;
  }
}
