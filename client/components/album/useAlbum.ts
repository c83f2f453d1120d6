import { isPresent, type FamilyData } from "@family-trail/core";
import { keepsakeCount, keepsakesOf } from "@family-trail/core/album";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";

/** The newest `most` keepsakes. The member is missing once any phone has removed them. */
export function useAlbum(memberId: string, most: number) {
  const member = useFamily((data) =>
    isPresent(data, memberId) ? data.members[memberId] : undefined,
  );
  const select = useCallback(
    (data: FamilyData) => keepsakesOf(data, memberId, most),
    [memberId, most],
  );
  const count = useFamily((data) => keepsakeCount(data, memberId));
  return { member, count, keepsakes: useFamily(select, shallowEqual) };
}
