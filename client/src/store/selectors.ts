import {
  type Actor,
  emptyFamilyData,
  type FamilyData,
  FORMER_MEMBER,
  isEmpty,
  lostTextsOf,
  type Member,
  MEMBER_COLORS,
  memoBySources,
  newMember,
  type OfferedText,
} from "@family-trail/core";
import type { Connection } from "./healthSlice";
import type { LocalCopy, Parked, Queued } from "./localCopy";
import type { PhoneState } from "./rootReducer";

// Screens that are on their way out after a sign-out read these for a last render.
const NOBODY = newMember(
  FORMER_MEMBER,
  { displayName: "", ageBand: "Kid", color: MEMBER_COLORS[0] },
  0,
);
const NO_FAMILY = emptyFamilyData({
  id: "",
  name: "",
  organizerId: "",
  consentId: null,
  createdAt: 0,
  stamps: {},
});
const NO_CHANGES: Parked[] = [];

/** The signed-in member's copy. A sealed one is out of reach. */
export const selectLocalCopy = (state: PhoneState): LocalCopy | null =>
  state.account.status === "inFamily" ? state.localCopy : null;

export const selectHasFamily = (state: PhoneState): boolean => !!selectLocalCopy(state)?.visible;

/** What the server confirmed plus this phone's queue. It is empty outside a family. */
export const selectFamily = (state: PhoneState): FamilyData =>
  selectLocalCopy(state)?.visible ?? NO_FAMILY;

export const selectSignedInMember = (state: PhoneState): Member =>
  selectFamily(state).members[state.account.memberId ?? ""] ?? NOBODY;

/** Who is using the phone: the given child, the child in child view, or the signed-in member. */
export function selectViewer(state: PhoneState, childId?: string): Member {
  const id = childId ?? state.prefs.childViewMemberId ?? state.account.memberId;
  // A locked phone whose child was deleted must not get the adult's rights.
  return selectFamily(state).members[id ?? ""] ?? NOBODY;
}

export function selectActor(state: PhoneState, childId?: string): Actor {
  const member = selectViewer(state, childId);
  return { member, inChildView: member !== selectSignedInMember(state) };
}

export const selectParked = (state: PhoneState): Parked[] =>
  selectLocalCopy(state)?.parked ?? NO_CHANGES;

export const selectQueue = (state: PhoneState): Queued[] =>
  selectLocalCopy(state)?.queue ?? NO_CHANGES;

export const selectQueuedCount = (state: PhoneState): number => selectQueue(state).length;

/** Everything that a sign-out would lose. */
export const selectUnsentCount = (state: PhoneState): number =>
  selectQueuedCount(state) + selectParked(state).length;

const lostTexts = memoBySources<FamilyData["goals"], OfferedText[]>();

/** The signed-in member's notes and reviews that another phone's write replaced unseen. */
export function selectLostTexts(state: PhoneState): OfferedText[] {
  const [data, member] = [selectFamily(state), selectSignedInMember(state)];
  return lostTexts(data.goals, [data.reviews, member], () => lostTextsOf(data, member.id));
}

export const selectHasUnread = (state: PhoneState): boolean =>
  !isEmpty(selectLocalCopy(state)?.unread ?? {});

export const selectConnection = (state: PhoneState): Connection => state.health.connection;
