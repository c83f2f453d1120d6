import { recentCheerKeys } from "@family-trail/core";
import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { usePref } from "@/hooks/usePref";
import { useToday } from "@/hooks/useToday";

/** Marks are kept per reader, so a parent's look does not use up a child's surprise. */
export function useCheerMarks(): { unreadKeys: string[]; markAllRead: () => void } {
  const reader = useViewer();
  const today = useToday();
  const [marks, setMarks] = usePref("readCheers");
  const recentKeys = useFamily(
    useCallback((data) => recentCheerKeys(data, reader, today), [reader, today]),
    shallowEqual,
  );
  const markAllRead = useCallback(
    () =>
      setMarks((before) => [
        ...before.filter((mark) => !mark.startsWith(reader.id)),
        ...recentKeys.map((key) => `${reader.id}:${key}`),
      ]),
    [reader.id, recentKeys, setMarks],
  );
  const read = new Set(marks);
  return { unreadKeys: recentKeys.filter((key) => !read.has(`${reader.id}:${key}`)), markAllRead };
}

export const useUnreadCheers = (): number => useCheerMarks().unreadKeys.length;
