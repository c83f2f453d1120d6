import type { Actor, FamilyData, Member } from "@family-trail/core";
import { lruMemoize } from "@reduxjs/toolkit";
import { createContext, use, useMemo } from "react";
import { shallowEqual } from "react-redux";
import type { PhoneState } from "@/src/store/rootReducer";
import {
  selectActor,
  selectFamily,
  selectSignedInMember,
  selectViewer,
} from "@/src/store/selectors";
import { useAppSelector } from "./useAppStore";

/**
 * Reads from the family as this phone sees it. The selector runs when the data changes, and on each
 * render unless its own identity is stable. The component renders when the result changes.
 */
export function useFamily<Result>(
  selector: (data: FamilyData) => Result,
  isEqual?: (a: Result, b: Result) => boolean,
): Result {
  const select = useMemo(() => {
    const remembered = lruMemoize(selector);
    return (state: PhoneState) => remembered(selectFamily(state));
  }, [selector]);
  return useAppSelector(select, isEqual);
}

/** Inside `<AsChild value={id}>` that child is the viewer, with the rights of child view. */
export const AsChild = createContext<string | undefined>(undefined);

/** Who is using the phone: the child in child view, else the signed-in member. */
export function useViewer(): Member {
  const childId = use(AsChild);
  return useAppSelector((state) => selectViewer(state, childId));
}

export const useSignedInMember = (): Member => useAppSelector(selectSignedInMember);

/** The viewer as core's permission rules take them. */
export function useActor(): Actor {
  const childId = use(AsChild);
  return useAppSelector((state) => selectActor(state, childId), shallowEqual);
}
