/** Text lengths count Unicode code points, after trimming. */
export const LIMITS = {
  memberName: 30,
  familyName: 60,
  title: 80,
  notes: 2000,
  reviewText: 1000,
  picture: 16,
  targetCount: 365,
  restDays: 366,
  /** How far back a child may tick. */
  childPastDays: 7,
  photoPixels: 256,
  photoBase64: 120_000,
  members: 30,
  goals: 2000,
  steps: 10_000,
  stepsPerGoal: 200,
  rests: 10_000,
  changesPerRequest: 200,
  requestBytes: 1_000_000,
} as const;
