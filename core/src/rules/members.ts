import { oldestFirst } from "../collections";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Member } from "../model/records";
import { MEMBER_COLORS } from "../model/values";

export const isAdult = (member: Member): boolean => member.role !== "child";

export const isPresent = (data: FamilyData, memberId: string): boolean =>
  data.members[memberId]?.removedAt === null;

const presentMembers = memoByIdentity((members: FamilyData["members"]) =>
  Object.values(members)
    .filter((member) => member.removedAt === null)
    .sort((a, b) => Number(isAdult(a)) - Number(isAdult(b)) || oldestFirst(a, b)),
);

/** Everyone who has not been removed, children first. The same array until a member changes. */
export const membersOf = (data: FamilyData): Member[] => presentMembers(data.members);

const childrenAmong = memoByIdentity((members: Member[]) => members.filter((m) => !isAdult(m)));
export const childrenOf = (data: FamilyData): Member[] => childrenAmong(membersOf(data));

/** The first colour that nobody has, so that stones tell people apart. */
export function nextMemberColor(data: FamilyData): string {
  const taken = membersOf(data).map((member) => member.color);
  return MEMBER_COLORS.find((color) => !taken.includes(color)) ?? MEMBER_COLORS[0];
}
