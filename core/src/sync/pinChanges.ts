/** A locked phone whose PIN is forgotten asks the adults, who can let it out or refuse. */
import type { Patch } from "../model/familyData";
import type { Member, PinRequest } from "../model/records";
import { type Handlers, need, refuseIf } from "./guards";

const REQUESTS_KEPT = 5;

const withRequests = (member: Member, pinRequests: PinRequest[]): Patch => ({
  members: { [member.id]: { ...member, pinRequests } },
});

export const pinChanges: Handlers<"pin.ask" | "pin.answer"> = {
  "pin.ask": (_data, { requestId: id, at }, { signedIn }) => {
    const { pinRequests = [] } = signedIn;
    if (pinRequests.some((request) => request.id === id)) return {};
    return withRequests(
      signedIn,
      [...pinRequests, { id, askedAt: at, answer: null }].slice(-REQUESTS_KEPT),
    );
  },

  "pin.answer": (data, { memberId, requestId, approved }, { inChildView }) => {
    refuseIf(approved && inChildView, "adultsOnly");
    const member = need(data, data.members, memberId);
    const { pinRequests = [] } = member;
    const asked = pinRequests.find(({ id }) => id === requestId);
    // A refusal is final.
    if (!asked || asked.answer === "cancelled") return {};
    const answered = { ...asked, answer: approved ? "approved" : "cancelled" } as const;
    return withRequests(
      member,
      pinRequests.map((request) => (request === asked ? answered : request)),
    );
  },
};
