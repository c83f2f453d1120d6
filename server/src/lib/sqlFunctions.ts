import { compareText } from "@family-trail/core";
import type { RunSql } from "./database";

/** The functions of the migrations that take one JSON value and give another. */
type FunctionName = "find_session" | "save_commit" | "read_records";

const MOST_PER_GROUP = 32;

interface WaitingCall<Result> {
  argument: string;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Calls a function once for each argument, in order, in one statement. */
async function callEach(runSql: RunSql, name: FunctionName, argumentList: string[]) {
  const rows = await runSql<{ result: string }>(
    `SELECT ${name}(value)::text AS result FROM jsonb_array_elements($1::text::jsonb)`,
    [`[${argumentList}]`],
  );
  return rows.map(({ result }) => JSON.parse(result));
}

export function sqlFunction<Argument, Result>(runSql: RunSql, name: FunctionName) {
  return async (argument: Argument): Promise<Result> =>
    (await callEach(runSql, name, [JSON.stringify(argument)]))[0];
}

/** Calls made in one turn of the event loop share a round trip, and a flush to disk. */
export function groupedSqlFunction<Argument, Result>(runSql: RunSql, name: FunctionName) {
  const waiting: WaitingCall<Result>[] = [];

  async function send(group: WaitingCall<Result>[]): Promise<void> {
    try {
      const argumentList = group.map(({ argument }) => argument);
      const results = await callEach(runSql, name, argumentList);
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      // One caller's fault must not fail the others.
      if (group.length > 1) for (const call of group) void send([call]);
      else group[0]?.reject(error);
    }
  }

  function sendWaiting(): void {
    // Groups then lock their sessions' counts in one order, and so cannot deadlock.
    waiting.sort((a, b) => compareText(a.argument, b.argument));
    while (waiting.length > 0) void send(waiting.splice(0, MOST_PER_GROUP));
  }

  return (argument: Argument) =>
    new Promise<Result>((resolve, reject) => {
      const count = waiting.push({ argument: JSON.stringify(argument), resolve, reject });
      if (count === 1) setImmediate(sendWaiting);
    });
}
