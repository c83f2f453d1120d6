/** Text lengths count Unicode code points, after trimming. */
export const LIMITS = {
  memberName: 30,
  familyName: 60,
  title: 80,
  notes: 2000,
  reviewText: 1000,
  picture: 16,
  targetCount: 365,
  everyDays: 30,
  everyWeeks: 8,
  /** How far an occurrence may move from where it was planned. */
  moveDays: 30,
  restDays: 366,
  restLabel: 30,
  treatTitle: 40,
  treatsPerGoal: 100,
  /** How far back a child may tick. */
  childPastDays: 7,
  /** For how long a phone that has not heard of a new owner may still tick for the old one. */
  formerOwnerDays: 30,
  /** Ticks that one untick names, and those of them that the family does not have. */
  ticksPerUntick: 100,
  unknownTicksPerUntick: 4,
  /** The characters of one step's history in one month: about 1,500 ticks. */
  packedMonth: 32_000,
  lateDays: 1000,
  lostTexts: 10,
  photoPixels: 256,
  photoBase64: 120_000,
  members: 30,
  goals: 2000,
  steps: 10_000,
  stepsPerGoal: 200,
  rests: 10_000,
  /** The JSON of all a family's records, deleted ones too. */
  familyBytes: 25_000_000,
  changesPerRequest: 200,
  requestBytes: 1_000_000,
} as const;
