import * as z from "zod/mini";
import { distinctBy } from "../collections";
import { MonthLog } from "../history/monthLog";
import { inOrderMade, type MonthHistory, packMonth } from "../history/packedMonth";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { CHEER_EMOJI, type Day, daySchema, idSchema, TAG_LENGTH, tagSchema } from "../model/values";
import { daysBetween, monthOf } from "../rules/days";
import { damagedAt, readAt } from "./importProblem";
import { utcDayOf } from "./readRecords";
import { instantTextSchema } from "./times";

export const HISTORY_LISTS = ["completions", "cheers", "occurrenceChanges"] as const;

const completionSchema = z.object({
  stepId: idSchema,
  memberId: idSchema,
  occurrenceDate: daySchema,
  completedAt: instantTextSchema,
  byMemberId: idSchema,
  tickedOn: z.optional(daySchema),
  tag: z.optional(tagSchema),
});

const cheerSchema = z.object({
  completionId: z.pipe(
    z.pipe(
      z.string(),
      z.transform((id) => id.split(":")),
    ),
    z.tuple([idSchema, idSchema, daySchema]),
  ),
  fromId: idSchema,
  toId: idSchema,
  emoji: z.enum(CHEER_EMOJI),
  createdAt: instantTextSchema,
});

const occurrenceChangeSchema = z.object({
  stepId: idSchema,
  date: daySchema,
  skipped: z.boolean(),
  skippedAt: z.nullish(instantTextSchema),
  handedTo: z.nullable(idSchema),
  handedAt: z.nullish(instantTextSchema),
  movedTo: z._default(z.nullable(daySchema), null),
  movedFor: z._default(z.nullable(idSchema), null),
  movedAt: z.nullish(instantTextSchema),
});

/** Version 1 has no day of ticking. Within a day of the row's date, the difference may be the zone. */
function likelyDayTicked(date: Day, completedAt: number): Day {
  const day = daySchema.safeParse(utcDayOf(completedAt)).data ?? date;
  return Math.abs(daysBetween(date, day)) > 1 ? day : date;
}

const ROWS_BETWEEN_PACKING = 500;

/** Packs a file's ticks, cheers and changed days as they arrive, in any order. */
export class HistoryReader {
  readonly memberIds = new Set<string | null>();
  readonly lastTicks = new Map<string, Day>();
  /** Of what is packed so far. */
  bytes = 0;
  private readonly packed: FamilyData["history"] = {};
  private readonly unpacked = new Map<string, MonthHistory>();
  private rowCount = 0;

  constructor(private readonly now: number) {}

  completions(place: string, value: unknown): void {
    const row = readAt(place, completionSchema, value);
    const { stepId, occurrenceDate: date, memberId, byMemberId } = row;
    const completedAt = this.timeOf(row.completedAt);
    const tag = row.tag ?? this.rowCount.toString(36).padStart(TAG_LENGTH, "0");
    const tickedOn = row.tickedOn ?? likelyDayTicked(date, completedAt);
    const { ticks } = this.monthFor(stepId, date);
    ticks.push({ stepId, date, tag, memberId, byMemberId, completedAt, tickedOn });
    this.memberIds.add(memberId).add(byMemberId);
    if (date > (this.lastTicks.get(stepId) ?? "")) this.lastTicks.set(stepId, date);
  }

  cheers(place: string, value: unknown): void {
    const { completionId, ...row } = readAt(place, cheerSchema, value);
    const [stepId, , date] = completionId;
    const createdAt = this.timeOf(row.createdAt);
    this.monthFor(stepId, date).cheers.push({ ...row, stepId, date, createdAt });
    this.memberIds.add(row.fromId).add(row.toId);
  }

  occurrenceChanges(place: string, value: unknown): void {
    const { stepId, skippedAt, handedAt, movedAt, ...row } = readAt(
      place,
      occurrenceChangeSchema,
      value,
    );
    const stamp = (time: string | null | undefined, isSet: unknown) =>
      time ? this.timeOf(time) : isSet ? this.now : 0;
    this.monthFor(stepId, row.date).exceptions.push({
      ...row,
      skippedAt: stamp(skippedAt, row.skipped),
      handedAt: stamp(handedAt, row.handedTo),
      movedAt: stamp(movedAt, row.movedTo),
    });
    this.memberIds.add(row.handedTo).add(row.movedFor);
  }

  /** Packs what is still loose, and gives all that has been read. */
  pack(): FamilyData["history"] {
    this.unpacked.forEach(({ ticks, cheers, exceptions }, key) => {
      const [stepId = "", month = ""] = key.split(" ");
      const packed = packMonth({
        ticks: distinctBy(ticks.sort(inOrderMade), ({ date, tag }) => date + tag),
        unticks: [],
        cheers: distinctBy(cheers, ({ date, toId, fromId }) => date + toId + fromId),
        exceptions: distinctBy(exceptions, ({ date }) => date),
      });
      if (packed.length > LIMITS.packedMonth)
        throw damagedAt(`step ${key}`, "too much for one month");
      const months = (this.packed[stepId] ??= {});
      this.bytes += packed.length - (months[month]?.length ?? -key.length);
      months[month] = packed;
    });
    this.unpacked.clear();
    return this.packed;
  }

  private timeOf(text: string): number {
    return Math.max(0, Math.min(Date.parse(text), this.now));
  }

  private monthFor(stepId: string, date: Day): MonthHistory {
    if (++this.rowCount % ROWS_BETWEEN_PACKING === 0) this.pack();
    const month = monthOf(date);
    const key = `${stepId} ${month}`;
    const history =
      this.unpacked.get(key) ??
      new MonthLog(stepId, month, this.packed[stepId]?.[month] ?? "").whole();
    this.unpacked.set(key, history);
    return history;
  }
}
