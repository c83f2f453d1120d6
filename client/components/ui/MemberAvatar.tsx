import { type Member, membersOf, memoByIdentity } from "@family-trail/core";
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
export function MemberAvatar({ memberId, size }: MemberAvatarProps) {
  const palette = usePalette();
  const member = useFamily((data) => data.members[memberId]);
  const photo = useFamily((data) => data.photos[memberId]?.jpeg);
  const initials = useFamily((data) => initialsOfMembers(membersOf(data)).get(memberId));
  return (
    <Avatar
      initials={initials}
      name={member?.displayName ?? ""}
      color={member?.color ?? palette.everyone}
      photo={photo}
      size={size}
    />
  );
}
