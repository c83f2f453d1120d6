import {
  applyChange,
  applyPatch,
  type ChangeDraft,
  type Envelope,
  type FamilyData,
  goalDraft,
  MEMBER_COLORS,
  newFamily,
  newMember,
  type Plan,
  readChange,
  type Refusal,
  stepDraft,
  type StepFields,
} from "../../src";

/** A valid id that still reads as its name in a failure. */
export const idOf = (name: string) => name.toLowerCase().padEnd(16, "0").slice(0, 16);

export const ORGANIZER = idOf("organizer");
export const GUARDIAN = idOf("guardian");
export const TEEN = idOf("teen");
export const KID = idOf("kid");
export const GOAL = idOf("goal");

type Sending = Partial<Envelope> & { by?: string; arrivedOn?: string };

/** A made-up, consenting family of four with one empty goal for the kid, changed through core. */
export class TestFamily {
  data: FamilyData;
  private sent = 0;
  private stamp = Date.UTC(2027, 0, 1);

  constructor(public today = "2027-03-01") {
    const signedIn = (id: string, displayName: string, ageBand: "Adult" | "Teen", at: number) => ({
      ...newMember(id, { displayName, ageBand, color: MEMBER_COLORS[at] ?? MEMBER_COLORS[0] }, at),
      hasSignIn: true,
    });
    this.data = applyPatch(
      newFamily({
        familyId: idOf("family"),
        name: "Made-up family",
        organizerId: ORGANIZER,
        organizerName: "Sam",
        consentId: idOf("consent"),
        at: 0,
      }),
      {
        members: {
          [KID]: newMember(KID, { displayName: "Mia", ageBand: "Kid", color: MEMBER_COLORS[1] }, 1),
          [TEEN]: signedIn(TEEN, "Leo", "Teen", 2),
          [GUARDIAN]: signedIn(GUARDIAN, "Alex", "Adult", 3),
        },
      },
    );
    this.do(goalDraft(GOAL, { title: "Learn to swim", childId: KID }));
  }

  /** Each has a later stamp than the last, and an id that gives a tick its own tag. */
  envelope(): Envelope {
    this.sent++;
    const id = this.sent.toString(36).padStart(5, "0").padEnd(16, "c");
    return { id, at: ++this.stamp, day: this.today };
  }

  /** Later stamps follow this moment. */
  advanceTo(moment: number): void {
    this.stamp = Math.max(this.stamp, moment);
  }

  /** Applies a change, or gives its refusal. */
  try(
    draft: ChangeDraft,
    { by = ORGANIZER, arrivedOn, ...envelope }: Sending = {},
  ): Refusal | null {
    const read = readChange({ ...this.envelope(), ...draft, ...envelope });
    const outcome = read.ok ? applyChange(this.data, { ...read.change, arrivedOn }, by) : read;
    if (!outcome.ok) return outcome.refusal;
    this.data = applyPatch(this.data, outcome.patch);
    return null;
  }

  /** Applies all of the changes, or none. */
  tryAll(drafts: ChangeDraft[], sending?: Sending): Refusal | null {
    const before = this.data;
    for (const draft of drafts) {
      const refusal = this.try(draft, sending);
      if (!refusal) continue;
      this.data = before;
      return refusal;
    }
    return null;
  }

  do(draft: ChangeDraft, sending?: Sending): this {
    const refusal = this.try(draft, sending);
    if (refusal) throw new Error(`${draft.type} was refused: ${JSON.stringify(refusal)}`);
    return this;
  }

  /** Adds a step to the goal and gives its id: the kid's, daily and 30 times, unless told otherwise. */
  addStep(title: string, plan: Partial<Plan> = {}, fields: Partial<StepFields> = {}): string {
    const stepId = idOf(title.replace(/[^a-z0-9]/gi, ""));
    this.do(
      stepDraft(
        { stepId, goalId: GOAL },
        { title, ...fields },
        { ownerId: KID, recurrence: "daily", targetCount: 30, firstDay: this.today, ...plan },
      ),
    );
    return stepId;
  }

  tick(stepId: string, date = this.today, memberId = KID, sending?: Sending): this {
    return this.do({ type: "tick.set", stepId, date, memberId }, sending);
  }
}
