// A file's rows as records. Each default stands for something that version 1 did not write.
import * as z from "zod/mini";
import { groupBy } from "../collections";
import { emptyFamilyData, type FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import {
  familySchema,
  goalSchema,
  memberSchema,
  restFieldsSchema,
  restSchema,
  stepSchema,
  weekReviewId,
  weekReviewSchema,
  type Goal,
  type Step,
} from "../model/records";
import { type Day, jpegSchema } from "../model/values";
import { shiftDay, mondayOf } from "../rules/days";
import { restFieldsOf } from "../sync/restChanges";
import { upgradePatch } from "../sync/upgrade";
import { damagedAt, readAt } from "./importProblem";

/** As the file has it, but with times as numbers. */
export type Row = Record<string, unknown>;

export const RECORD_LISTS = [
  "members",
  "goals",
  "steps",
  "weekReviews",
  "restDays",
  "cancelledRestDays",
] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

export interface RecordRows extends Record<RecordList, Row[]> {
  family: Row;
  avatars: Map<unknown, unknown>;
}

export const utcDayOf = (time: unknown): Day | null =>
  Number.isFinite(time) ? new Date(Number(time)).toISOString().slice(0, 10) : null;

const planRowsSchema = z.array(z.looseObject({}));

/** Pauses after each row. `lastTicks` has the latest ticked date of each step. */
export function* readRecords(
  rows: RecordRows,
  lastTicks: Map<string, Day>,
  now: number,
): Generator<undefined, FamilyData> {
  const data = emptyFamilyData(readAt("family", familySchema, { stamps: {}, ...rows.family }));
  const ids = new Set([data.family.id]);
  function* fill<Item extends { id: string }>(
    table: Record<string, Item>,
    list: RecordList,
    read: (row: Row, place: string, index: number) => Item,
  ) {
    for (const [index, row] of rows[list].entries()) {
      const item = read(row, `${list}.${index}`, index);
      if (ids.size === ids.add(item.id).size) throw damagedAt(`${list}.${index}.id`, "used twice");
      table[item.id] = item;
      yield;
    }
  }

  yield* fill(data.members, "members", (row, place, index) => {
    const defaults = { createdAt: data.family.createdAt + index, stamps: {} };
    const access = { hasSignIn: false, pinRequests: undefined };
    const member = readAt(place, memberSchema, { ...defaults, ...row, ...access });
    if (row.avatarPath) {
      const base64 = String(rows.avatars.get(row.avatarPath)).split(",")[1];
      data.photos[member.id] = { jpeg: readAt(`${place}.avatarPath`, jpegSchema, base64), at: now };
    }
    return member;
  });

  yield* fill(data.goals, "goals", (row, place) => {
    const defaults = {
      stamps: {},
      stepOrder: [],
      archiving: [],
      deletedOn: utcDayOf(row.deletedAt),
    };
    return readAt(place, goalSchema, { ...defaults, ...row });
  });

  const orders = new Map<string, number>();
  yield* fill(data.steps, "steps", (row, place) => {
    const createdAt = data.goals[String(row.goalId)]?.createdAt;
    if (createdAt === undefined) throw damagedAt(`${place}.goalId`, "no such goal");
    const plans = readAt(`${place}.planVersions`, planRowsSchema, row.planVersions).map(
      ({ from, at = createdAt, stamps = {}, ...plan }) => ({ from, at, stamps, plan }),
    );
    const defaults = {
      createdAt,
      createdOn: plans[0]?.from,
      stamps: {},
      deletedOn: utcDayOf(row.deletedAt),
    };
    const step = readAt(place, stepSchema, { ...defaults, ...row, plans });
    orders.set(step.id, Number(row.order) || 0);
    return step;
  });

  yield* fill(data.reviews, "weekReviews", (row, place) => {
    const review = readAt(place, weekReviewSchema, row);
    if (mondayOf(review.weekStart) !== review.weekStart)
      throw damagedAt(`${place}.weekStart`, "not a Monday");
    return { ...review, id: weekReviewId(review.weekStart, review.authorId) };
  });

  for (const list of ["restDays", "cancelledRestDays"] as const) {
    yield* fill(data.rests, list, (row, place) => {
      const rest = readAt(place, restSchema, { at: now, ...row, cancelled: list !== "restDays" });
      readAt(place, restFieldsSchema, restFieldsOf(rest));
      return rest;
    });
  }

  /** Version 1 gives the order on the steps, and no day of archiving: it follows the last tick. */
  function completed(goal: Goal, row: Row, steps: Step[]): Goal {
    const lastTick = steps
      .flatMap(({ id }) => lastTicks.get(id) ?? [])
      .sort()
      .at(-1);
    const from = lastTick ? shiftDay(lastTick, 1) : utcDayOf(goal.createdAt);
    const stepIds = steps
      .map(({ id }) => id)
      .sort((a, b) => (orders.get(a) ?? 0) - (orders.get(b) ?? 0));
    return readAt("goals", goalSchema, {
      ...goal,
      stepOrder: stepIds.slice(0, LIMITS.stepsPerGoal),
      archiving: row.status === "archived" ? [{ from, at: now, archived: true }] : [],
    });
  }
  const stepsByGoal = groupBy(Object.values(data.steps), (step) => step.goalId);
  for (const row of rows.goals.filter(({ archiving }) => !archiving)) {
    const goal = data.goals[String(row.id)];
    if (goal) data.goals[goal.id] = completed(goal, row, stepsByGoal.get(goal.id) ?? []);
  }
  return upgradePatch(data);
}
