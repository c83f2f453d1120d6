import { isPresent } from "@family-trail/core";
import { Avatar, MemberAvatar } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { INK } from "./art/colour";

/** Whose a stone is. That of someone who has left the family stays nameless. */
export function OwnerAvatar({ memberId, size }: { memberId: string; size?: number }) {
  const present = useFamily((data) => isPresent(data, memberId));
  return present ? (
    <MemberAvatar memberId={memberId} size={size} />
  ) : (
    <Avatar name="" color={INK.slate} size={size} />
  );
}
