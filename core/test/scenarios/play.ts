import {
  type ChangeDraft,
  daysFrom,
  DEFAULT_QUIET_HOURS,
  dueOn,
  goalProgress,
  listsFor,
  type Occurrence,
  occurrenceOf,
  onceOccurrence,
  currentPlan,
  planReminders,
  stepDraft,
  streakOf,
  tickDraft,
  untickDraft,
} from "../../src";
import { GOAL, idOf, KID, ORGANIZER, TestFamily } from "../support";

type Line = Record<string, any>;

export interface Scenario {
  name: string;
  zone: string;
  script: Line[];
}

const given = (line: Line, keys: string[]) =>
  Object.fromEntries(keys.filter((key) => key in line).map((key) => [key, line[key]]));

const fieldsOf = (line: Line) =>
  given(line, ["title", "dueDate", "timeOfDay", "reminder", "milestone"]);

const planEditsOf = (line: Line) => ({
  ...given(line, ["recurrence", "weekdays", "targetCount", "keepGoing", "firstDay"]),
  ...("owner" in line && { ownerId: idOf(line.owner) }),
});

const comparable = (value: unknown) =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

const utcMinuteOf = (moment: string | number) => `${new Date(moment).toISOString().slice(0, 16)}Z`;

class Player {
  private readonly family = new TestFamily();
  private readonly names: string[] = [];
  private now = new Date("2027-03-01T12:00");
  private quiet = DEFAULT_QUIET_HOURS;

  /** Gives what went wrong, if anything. */
  play(line: Line): string | null {
    if ("expect" in line) {
      const is = line.expect === "nextReminder" && line.is ? utcMinuteOf(line.is) : line.is;
      const [actual, expected] = [comparable(this.observe(line)), comparable(is)];
      return actual === expected ? null : `expected ${expected}, got ${actual}`;
    }
    if (line.zone) process.env.TZ = line.zone;
    if ("at" in line) {
      this.now = new Date(line.at);
      this.family.today = line.at.slice(0, 10);
      return null;
    }
    if ("quiet" in line) {
      this.quiet = { quietStart: line.quiet[0], quietEnd: line.quiet[1] };
      return null;
    }
    // A kid has no sign-in, and acts in child view on the organizer's phone.
    const actor = idOf(line.by ?? "organizer");
    const refusal = this.family.try(
      this.draftOf(line),
      actor === KID ? { by: ORGANIZER, as: KID } : { by: actor },
    );
    if (line.refused) return refusal ? null : "expected a refusal";
    return refusal && `refused: ${JSON.stringify(refusal)}`;
  }

  private stepId(name: string): string {
    if (!this.names.includes(name)) this.names.push(name);
    return idOf(`step${this.names.indexOf(name)}x`);
  }

  private row(name: string, date?: string) {
    const { data, today } = this.family;
    const stepId = this.stepId(name);
    const step = data.steps[stepId];
    if (!step) return { stepId, date: date ?? today, ownerId: KID };
    return (
      onceOccurrence(data, step, today) ?? occurrenceOf(data, step, date ?? today, date ?? today)
    );
  }

  private draftOf(line: Line): ChangeDraft {
    const { data, today } = this.family;
    if ("add" in line) {
      return stepDraft(
        { stepId: this.stepId(line.add), goalId: GOAL },
        { title: line.add, ...fieldsOf(line) },
        { ownerId: KID, firstDay: today, ...planEditsOf(line) },
      );
    }
    if ("edit" in line) {
      const [stepId, edits] = [this.stepId(line.edit), planEditsOf(line)];
      const step = data.steps[stepId];
      const plan =
        step && Object.keys(edits).length ? { ...currentPlan(step), ...edits } : undefined;
      return { type: "step.edit", stepId, fields: fieldsOf(line), plan };
    }
    if ("delete" in line) {
      return { type: "step.delete", stepId: this.stepId(line.delete), deleted: true };
    }
    if ("tick" in line) return tickDraft(this.row(line.tick, line.date), today);
    if ("untick" in line) return untickDraft(data, this.row(line.untick, line.date));
    if ("skip" in line || "hand" in line) {
      const occurrence = { stepId: this.stepId(line.skip ?? line.hand), date: line.date ?? today };
      return "skip" in line
        ? { type: "occurrence.skip", ...occurrence, skipped: true }
        : { type: "occurrence.hand", ...occurrence, toId: idOf(line.to) };
    }
    if ("rest" in line) {
      const fields = { memberId: idOf(line.rest), from: line.from, to: line.to, cancelled: false };
      return { type: "rest.set", restId: this.family.envelope().id, fields };
    }
    if ("archive" in line) return { type: "goal.archive", goalId: GOAL, archived: line.archive };
    throw new Error("unknown kind of line");
  }

  private observe(line: Line): unknown {
    const { data, today } = this.family;
    const memberId = idOf(line.member ?? "kid");
    const label = (row: Occurrence, dated: boolean) =>
      [
        this.names.find((name) => this.stepId(name) === row.stepId),
        dated && row.date,
        row.tick && "done",
      ]
        .filter(Boolean)
        .join(" ");
    const what: string = line.expect;
    switch (what) {
      case "today":
      case "stillOpen":
        return listsFor(data, memberId, today)[what].map((row) => label(row, false));
      case "thisWeek":
      case "later":
        return listsFor(data, memberId, today)[what].map((row) => label(row, true));
      case "due": {
        const step = data.steps[this.stepId(line.step)];
        return daysFrom(line.from, line.to).filter((day) => step && dueOn(data, step, day));
      }
      case "percent":
      case "status":
        return goalProgress(data, GOAL)[what];
      case "streak":
        return streakOf(data, memberId, today);
      case "nextReminder":
        return this.nextReminder(this.stepId(line.step));
      default:
        throw new Error(`unknown expectation "${what}"`);
    }
  }

  private nextReminder(stepId: string): string | null {
    const { data } = this.family;
    const request = { now: this.now, quiet: this.quiet, memberIds: Object.keys(data.members) };
    const notice = planReminders(data, { ...request, limit: Infinity }).find(({ reminders }) =>
      reminders.some((reminder) => reminder.stepId === stepId),
    );
    return notice ? utcMinuteOf(notice.at) : null;
  }
}

/** Plays a scenario in its own time zone and gives its mismatches. */
export function playScenario({ zone, script }: Scenario): string[] {
  process.env.TZ = zone;
  const player = new Player();
  return script.flatMap((line, index) => {
    const where = `line ${index + 1} ${JSON.stringify(line)}`;
    try {
      const mismatch = player.play(line);
      return mismatch ? [`${where}: ${mismatch}`] : [];
    } catch (error) {
      return [`${where}: ${(error as Error).message}`];
    }
  });
}
