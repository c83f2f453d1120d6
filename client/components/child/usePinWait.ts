import { useEffect, useState } from "react";
import { usePref } from "@/hooks/usePref";
import { heldToClock } from "./pinLock";

/** Counts down the seconds until the PIN may be tried again. */
export function usePinWait(): number {
  const [lock, setLock] = usePref("childViewLock");
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!lock) return;
    const look = () => {
      const held = heldToClock(lock, Date.now());
      if (held !== lock) setLock(held);
      setSeconds(Math.max(0, Math.ceil((held.waitUntil - Date.now()) / 1000)));
    };
    look();
    const timer = setInterval(look, 1000);
    return () => clearInterval(timer);
  }, [lock, setLock]);

  return seconds;
}
