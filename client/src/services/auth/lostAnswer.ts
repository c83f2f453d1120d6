import { syncNow } from "@/src/services/sync";
import type { AppThunk } from "@/src/store/createAppStore";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectConnection } from "@/src/store/selectors";
import { AnswerLost } from "./failures";
import { isUnreachable } from "./retry";

/** A call whose answer is lost may have worked all the same, so the phone looks before it says. */
export const orItsEffect =
  (call: () => Promise<unknown>, isDone: (state: PhoneState) => boolean): AppThunk<Promise<void>> =>
  async (_dispatch, getState) => {
    const wasOnline = selectConnection(getState()) === "online";
    try {
      await call();
    } catch (error) {
      const isUpToDate = await syncNow();
      if (isDone(getState())) return;
      throw wasOnline && !isUpToDate && isUnreachable(error) ? new AnswerLost() : error;
    }
  };
