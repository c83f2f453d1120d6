import { isPresent, type FamilyData } from "@family-trail/core";
import { keepsakesOf } from "@family-trail/core/album";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";

/** The member is missing once they have been removed, which another phone can do at any time. */
export function useAlbum(memberId: string) {
  const member = useFamily((data) =>
    isPresent(data, memberId) ? data.members[memberId] : undefined,
  );
  const select = useCallback((data: FamilyData) => keepsakesOf(data, memberId), [memberId]);
  return { member, keepsakes: useFamily(select, shallowEqual) };
}
