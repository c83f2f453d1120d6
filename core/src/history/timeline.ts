import { completionKey, inOrderMade, type Tick, type TickOutline } from "./packedMonth";

/** Ticks that are not decoded yet. All were made between `firstAt` and `lastAt`. */
export interface Run extends TickOutline {
  length: number;
  /** In the order they were made. */
  decode(): Tick[];
  decoded?: Tick[];
}

const ticksIn = (run: Run) => (run.decoded ??= run.decode());

const lengthOf = (runs: Run[]) => runs.reduce((sum, run) => sum + run.length, 0);

function joined(runs: Run[]): Run {
  const [first, second] = runs;
  if (first && !second) return first;
  const soleMemberId = first?.soleMemberId ?? null;
  return {
    firstAt: Math.min(...runs.map((run) => run.firstAt)),
    lastAt: Math.max(...runs.map((run) => run.lastAt)),
    soleMemberId: runs.every((run) => run.soleMemberId === soleMemberId) ? soleMemberId : null,
    length: lengthOf(runs),
    decode: () => runs.flatMap(ticksIn).sort(inOrderMade),
  };
}

function groupOverlapping(runs: Run[]): Run[][] {
  const groups: Run[][] = [];
  let lastAt = -1;
  for (const run of [...runs].sort((a, b) => a.firstAt - b.firstAt)) {
    if (run.firstAt > lastAt) groups.push([]);
    groups.at(-1)?.push(run);
    lastAt = Math.max(lastAt, run.lastAt);
  }
  return groups;
}

/**
 * Ticks in the order they were made, read like an array. Runs that overlap in time are joined, so
 * each run has a fixed range of places and reading one place decodes only its own run.
 */
export class Timeline {
  readonly length: number;
  private readonly runs: Run[];

  constructor(runs: Run[]) {
    this.runs = groupOverlapping(runs.filter((run) => run.length > 0)).map(joined);
    this.length = lengthOf(runs);
  }

  static merge(timelines: Timeline[]): Timeline {
    return new Timeline(timelines.flatMap(({ runs }) => runs));
  }

  /** Of a few ticks that are decoded and in order already. */
  static of(ticks: Tick[]): Timeline {
    return new Timeline(
      ticks.map((tick) => ({
        firstAt: tick.completedAt,
        lastAt: tick.completedAt,
        soleMemberId: tick.memberId,
        length: 1,
        decode: () => [tick],
      })),
    );
  }

  /** A negative index counts from the end. */
  at(index: number): Tick | undefined {
    const start = index < 0 ? this.length + index : index;
    return this.slice(start, start + 1)[0];
  }

  slice(start = 0, end = this.length): Tick[] {
    let ticks: Tick[] = [];
    let before = 0;
    for (const run of this.runs) {
      if (before < end && start < before + run.length) {
        ticks = ticks.concat(ticksIn(run).slice(Math.max(0, start - before), end - before));
      }
      before += run.length;
    }
    return ticks;
  }

  /** How many were made up to a moment. */
  countBy(at: number): number {
    const run = this.runs.find(({ firstAt, lastAt }) => firstAt <= at && at < lastAt);
    const inRun = run ? ticksIn(run).filter((tick) => tick.completedAt <= at).length : 0;
    return lengthOf(this.runs.filter(({ lastAt }) => lastAt <= at)) + inRun;
  }

  /** -1 if that completion is not here. */
  indexOf(sought: Tick): number {
    const key = completionKey(sought);
    const isSame = (tick: Tick) => tick.stepId === sought.stepId && completionKey(tick) === key;
    const at = this.runs.findIndex((run) => sought.completedAt <= run.lastAt);
    const run = this.runs[at];
    const inRun = run ? ticksIn(run).findIndex(isSame) : -1;
    // A day that was unticked and ticked again lies in a later run.
    return inRun < 0 ? this.slice().findIndex(isSame) : lengthOf(this.runs.slice(0, at)) + inRun;
  }

  /** Whom the ticks were made for, with repeats. */
  memberIds(): string[] {
    return this.runs.flatMap((run) => run.soleMemberId ?? ticksIn(run).map((t) => t.memberId));
  }
}
