import type { FamilyData } from "@family-trail/core";
import { exportJsonOf, NO_ACCOUNT_RECORDS } from "@family-trail/core/export";
import { accountApi } from "@/src/services/auth/accountApi";
import { isUnreachable } from "@/src/services/auth/retry";
import { syncNow } from "@/src/services/sync";

/** The screen gets a turn this often while years of history are written out. */
const CHARACTERS_PER_TURN = 200_000;

/** The server's export, unless it cannot be had or would lack what this phone has not sent. */
export async function exportFromServer(): Promise<string | undefined> {
  if (!(await syncNow())) return undefined;
  try {
    return JSON.stringify(await accountApi.exportFamily(), null, 2);
  } catch (error) {
    if (isUnreachable(error)) return undefined;
    throw error;
  }
}

/** The same file from the phone's copy, without the records that only the server keeps. */
export async function exportFromPhone(data: FamilyData): Promise<string> {
  let [json, nextTurnAt] = ["", CHARACTERS_PER_TURN];
  for (const piece of exportJsonOf(data, NO_ACCOUNT_RECORDS, Date.now())) {
    json += piece;
    if (json.length < nextTurnAt) continue;
    nextTurnAt = json.length + CHARACTERS_PER_TURN;
    await new Promise((resolve) => setTimeout(resolve));
  }
  return json;
}
