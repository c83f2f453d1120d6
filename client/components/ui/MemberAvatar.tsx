import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { Avatar } from "./Avatar";

interface MemberAvatarProps {
  memberId: string;
  size?: number;
}

/** A member's photo or initial. Someone whose data was purged is a plain grey circle. */
export function MemberAvatar({ memberId, size }: MemberAvatarProps) {
  const palette = usePalette();
  const member = useFamily((data) => data.members[memberId]);
  const photo = useFamily((data) => data.photos[memberId]?.jpeg);
  return (
    <Avatar
      name={member?.displayName ?? ""}
      color={member?.color ?? palette.everyone}
      photo={photo}
      size={size}
    />
  );
}
