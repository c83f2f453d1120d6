import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

/** Longer than iOS takes to dismiss a modal that does not animate. */
const DISMISSAL_MS = 250;

let lastClosedAt = -Infinity;

/**
 * iOS drops a modal that is presented while another is being dismissed, and React Native does not
 * try again. One that opened on the heels of another, and has not shown, gets a second attempt.
 */
export function usePresentation() {
  const [attempt, setAttempt] = useState(1);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (Platform.OS === "ios" && Math.abs(Date.now() - lastClosedAt) < DISMISSAL_MS) {
      retry.current = setTimeout(() => setAttempt(2), DISMISSAL_MS);
    }
    return () => {
      clearTimeout(retry.current);
      lastClosedAt = Date.now();
    };
  }, []);
  return { attempt, onShow: () => clearTimeout(retry.current) };
}
