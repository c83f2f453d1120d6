import { emptyFamilyData, type FamilyData } from "../model/familyData";
import type { Member } from "../model/records";
import { MEMBER_COLORS } from "../model/values";
import { newMember } from "./familyChanges";

export interface FamilyStart {
  familyId: string;
  name: string;
  organizerId: string;
  organizerName: string;
  consentId: string | null;
  at: number;
}

/** A family that holds only its Organizer. */
export function newFamily(start: FamilyStart): FamilyData {
  const { familyId: id, name, organizerId, organizerName: displayName, consentId, at } = start;
  const organizer: Member = {
    ...newMember(organizerId, { displayName, ageBand: "Adult", color: MEMBER_COLORS[0] }, at),
    role: "organizer",
    hasSignIn: true,
  };
  return {
    ...emptyFamilyData({ id, name, organizerId, consentId, createdAt: at, stamps: {} }),
    members: { [organizerId]: organizer },
  };
}
