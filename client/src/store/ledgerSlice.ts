import type { Change, FamilyData } from "@family-trail/core";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import { type Ledger, type News, rebased, withNews, withoutParked, withQueued } from "./ledger";

export const changesMade = createAction<{ changes: Change[]; visible: FamilyData }>("ledger/made");
/** `more` puts off the rebase, so that a long queue is replayed once and not after every batch. */
export const newsReceived = createAction<News & { more?: boolean }>("ledger/received");
export const ledgerRebased = createAction("ledger/rebased");
export const parkedDiscarded = createAction<string[]>("ledger/discarded");

/** A plain reducer, since `createSlice` would have immer proxy and freeze years of history. */
export function ledgerReducer(ledger: Ledger | null = null, action: UnknownAction): Ledger | null {
  if (!ledger) return null;
  if (changesMade.match(action)) {
    const { changes, visible } = action.payload;
    const latestStamp = changes.at(-1)?.at ?? ledger.latestStamp;
    return { ...withQueued(ledger, changes), visible, latestStamp };
  }
  if (newsReceived.match(action)) {
    const informed = withNews(ledger, action.payload);
    return action.payload.more ? informed : rebased(informed);
  }
  if (ledgerRebased.match(action)) return rebased(ledger);
  if (parkedDiscarded.match(action)) return withoutParked(ledger, action.payload);
  return ledger;
}
