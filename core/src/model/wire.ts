import * as z from "zod/mini";
import { patchSchema } from "./familySchemas";
import { LIMITS } from "./limits";
import { refusalSchema } from "./refusals";
import { daySchema, idSchema, instantSchema, listSchema, tagSchema } from "./values";

/** A place in a family's history. Phones only store it, compare it for equality and send it back. */
const cursorSchema = z.string().check(z.maxLength(100));

/** A cheer to announce on its recipient's devices. */
export const pushMessageSchema = z.object({
  stepId: idSchema,
  date: daySchema,
  fromId: idSchema,
  toId: idSchema,
  emoji: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The answer to `GET /sync?since=`. */
export const pullAnswerSchema = z.object({
  format: z.int(),
  /** What changed after `since`. Without `since`, everything, and the first page has `family`. */
  patch: patchSchema,
  cursor: cursorSchema,
  /** More pages wait: ask again with `cursor`. */
  more: z.boolean(),
  /** `since` is not in the server's history, as after a restore. The patch starts from nothing. */
  behind: z.boolean(),
  /** Cheers for the caller after `since`; none on a first sync. */
  pushes: z.array(pushMessageSchema),
  serverTime: instantSchema,
  /** A tag for this session's ticks, which compresses as random ones do not. Only from `GET`. */
  usualTag: z.optional(tagSchema),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

/** The body of `POST /sync`. Changes are read one by one, so that a bad one is refused alone. */
export const syncRequestSchema = z.object({
  since: cursorSchema,
  changes: listSchema(
    z.looseObject({ id: z.string().check(z.maxLength(100)) }),
    LIMITS.changesPerRequest,
  ),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const changeResultSchema = z.object({ id: z.string(), refusal: z.optional(refusalSchema) });
export type ChangeResult = z.infer<typeof changeResultSchema>;

/** The answer to `POST /sync`. When the server is `behind`, it applies nothing and has no results. */
export const syncAnswerSchema = z.extend(pullAnswerSchema, {
  results: z.array(changeResultSchema),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;

export const FAMILY_EVENTS = [
  "completion:set",
  "completion:removed",
  "cheer:new",
  "goal:changed",
  "family:changed",
] as const;
export type FamilyEventName = (typeof FAMILY_EVENTS)[number];

/** One commit, sent to the family's room. A phone whose cursor is not `from` pulls instead. */
export const familyEventSchema = z.object({
  format: z.int(),
  from: cursorSchema,
  cursor: cursorSchema,
  patch: patchSchema,
  changeIds: z.array(z.string()),
  /** Every cheer of the commit; a phone announces those sent to its own member. */
  pushes: z.array(pushMessageSchema),
  serverTime: instantSchema,
});
export type FamilyEvent = z.infer<typeof familyEventSchema>;
