import {
  addRest,
  type ChangeDraft,
  daysFrom,
  DEFAULT_QUIET_HOURS,
  dueOn,
  endRests,
  finishGoal,
  goalProgress,
  handOverRow,
  listsFor,
  moveRow,
  type Occurrence,
  occurrenceOf,
  onceOccurrence,
  pauseGoal,
  planReminders,
  setSkipped,
  stepDraft,
  stonesOf,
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
  ...given(line, ["recurrence", "weekdays", "every", "monthDay", "nth", "timesPerWeek"]),
  ...given(line, ["targetCount", "keepGoing", "firstDay", "lastDay", "turnBy"]),
  ...("turns" in line && { turns: line.turns?.map(idOf) ?? null }),
  ...(line.turns?.length && { ownerId: idOf(line.turns[0]) }),
  ...("owner" in line && { ownerId: idOf(line.owner) }),
});

const nameOf = (memberId: string) => memberId.replace(/0+$/, "");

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
      this.family.advanceTo(this.now.getTime());
      return null;
    }
    if ("quiet" in line) {
      this.quiet = { quietStart: line.quiet[0], quietEnd: line.quiet[1] };
      return null;
    }
    // A kid has no sign-in, and acts in child view on the organizer's phone.
    const actor = idOf(line.by ?? "organizer");
    const sending = actor === KID ? { by: ORGANIZER, as: KID } : { by: actor };
    const refusal = this.family.tryAll(this.draftsOf(line), sending);
    if (line.refused) return refusal ? null : "expected a refusal";
    return refusal && `refused: ${JSON.stringify(refusal)}`;
  }

  private stepId(name: string): string {
    if (!this.names.includes(name)) this.names.push(name);
    return idOf(`step${this.names.indexOf(name)}x`);
  }

  private step(name: string) {
    const step = this.family.data.steps[this.stepId(name)];
    if (!step) throw new Error(`there is no step "${name}"`);
    return step;
  }

  private row(name: string, date?: string) {
    const { data, today } = this.family;
    const step = this.step(name);
    return (
      onceOccurrence(data, step, today) ?? occurrenceOf(data, step, date ?? today, date ?? today)
    );
  }

  private draftsOf(line: Line): ChangeDraft[] {
    const { data, today } = this.family;
    if ("add" in line) {
      const ids = { stepId: this.stepId(line.add), goalId: GOAL };
      const plan = { ownerId: KID, firstDay: today, ...planEditsOf(line) };
      return [stepDraft(ids, { title: line.add, ...fieldsOf(line) }, plan)];
    }
    if ("edit" in line) {
      const stepId = this.stepId(line.edit);
      return [{ type: "step.edit", stepId, fields: fieldsOf(line), plan: planEditsOf(line) }];
    }
    if ("delete" in line) {
      return [{ type: "step.delete", stepId: this.stepId(line.delete), deleted: true }];
    }
    if ("rest" in line) {
      const options = given(line, ["repeatWeeks", "withGoals"]);
      const rest = { memberId: idOf(line.rest), from: line.from, to: line.to, ...options };
      return addRest(this.family.envelope().id, rest).drafts;
    }
    if ("endRest" in line) return endRests(data, idOf(line.endRest), today).drafts;
    if ("pause" in line) return pauseGoal(data.goals[GOAL], line.pause, today).drafts;
    if ("finish" in line) return finishGoal(GOAL, line.finish).drafts;
    if ("archive" in line) return [{ type: "goal.archive", goalId: GOAL, archived: line.archive }];

    const name = line.tick ?? line.untick ?? line.skip ?? line.hand ?? line.move;
    if (name === undefined) throw new Error("unknown kind of line");
    const [step, row] = [this.step(name), this.row(name, line.date)];
    if ("tick" in line) return [tickDraft(row, today)];
    if ("untick" in line) return [untickDraft(data, row)];
    if ("skip" in line) return setSkipped(step.id, row.date ?? today, true).drafts;
    if ("hand" in line) return handOverRow(data, step, row.date, idOf(line.to), today).drafts;
    return moveRow(data, step, row.date, line.to).drafts;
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
      case "due":
      case "owners":
        return daysFrom(line.from, line.to)
          .flatMap((day) => dueOn(data, this.step(line.step), day) ?? [])
          .map(({ date, ownerId }) => (what === "due" ? date : `${date} ${nameOf(ownerId)}`));
      case "stones":
        return stonesOf(data, GOAL).length;
      case "ahead":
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
