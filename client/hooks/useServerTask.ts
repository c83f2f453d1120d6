import { useState } from "react";
import { showToast } from "@/components/ui";
import { wordFailure } from "@/src/services/auth/failures";

/** Runs one thing that needs the server at a time, and says in a toast why it failed. */
export function useServerTask() {
  const [busy, setBusy] = useState(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    try {
      await task();
    } catch (error) {
      showToast(wordFailure(error));
    } finally {
      setBusy(false);
    }
  }

  return { busy, run };
}
