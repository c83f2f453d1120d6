import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { watchClock } from "@/src/services/localDay";
import { askServerTime } from "@/src/services/sync";
import { selectConnection } from "@/src/store/selectors";
import { countWait, selectOwnRequest } from "./unlockRequest";

export type UnlockRequestState =
  | { status: "none" | "cancelled" | "checking" | "unreachable" | "granted" }
  | { status: "waiting"; hoursLeft: number };

/** How this device's request to be let out stands. It asks the server anew each half minute. */
export function useUnlockRequest(): UnlockRequestState {
  const dispatch = useAppDispatch();
  const hasAsked = useAppSelector((state) => state.prefs.unlockRequest !== null);
  const connection = useAppSelector(selectConnection);
  const request = useAppSelector(selectOwnRequest);
  const id = request?.id;
  const [counted, setCounted] = useState<{ id: string; msLeft: number | null }>();

  useEffect(() => {
    if (!id) return;
    const count = async () => {
      const serverTime = await askServerTime();
      setCounted({ id, msLeft: serverTime === null ? null : dispatch(countWait(serverTime)) });
    };
    void count();
    return watchClock(count);
  }, [id, connection, dispatch]);

  if (!request) return { status: hasAsked ? "cancelled" : "none" };
  if (request.answer === "approved") return { status: "granted" };
  if (counted?.id !== request.id) return { status: "checking" };
  if (counted.msLeft === null) return { status: "unreachable" };
  if (counted.msLeft <= 0) return { status: "granted" };
  return { status: "waiting", hoursLeft: Math.ceil(counted.msLeft / 3_600_000) };
}
