import { type Member, membersOf, memoByIdentity } from "@family-trail/core";
import { memo } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { Avatar } from "./Avatar";
import { initialsAmong } from "./initials";

interface MemberAvatarProps {
  memberId: string;
  size?: number;
}

const initialsOfMembers = memoByIdentity((members: Member[]) => {
  const namesBeside = (id: string) =>
    members.flatMap((other) => (other.id === id ? [] : other.displayName));
  return new Map(
    members.map(({ id, displayName }) => [id, initialsAmong(displayName, namesBeside(id))]),
  );
});

/** A member's photo or initial. Someone whose data was purged is a plain grey circle. */
export const MemberAvatar = memo(function MemberAvatar({ memberId, size }: MemberAvatarProps) {
  const palette = usePalette();
  const { member, ...face } = useFamily(
    (data) => ({
      member: data.members[memberId],
      photo: data.photos[memberId]?.jpeg,
      initials: initialsOfMembers(membersOf(data)).get(memberId),
    }),
    shallowEqual,
  );
  return (
    <Avatar
      {...face}
      name={member?.displayName ?? ""}
      color={member?.color ?? palette.everyone}
      size={size}
    />
  );
});
