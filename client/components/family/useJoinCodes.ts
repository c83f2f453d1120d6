import type { CodeRequest, JoinCode } from "@family-trail/core/accounts";
import { useEffect, useState } from "react";
import { useFamily } from "@/hooks/useFamily";
import { useServerTask } from "@/hooks/useServerTask";
import { accountApi } from "@/src/services/auth/accountApi";
import { syncNow } from "@/src/services/sync";

/** The family's open codes, which are never stored on the phone, and the one on show. */
export function useJoinCodes() {
  const members = useFamily((data) => data.members);
  const [codes, setCodes] = useState<JoinCode[]>([]);
  const [shown, show] = useState<JoinCode>();
  const { busy, run } = useServerTask();

  // A join changes the members, which is when a code has been used.
  useEffect(() => {
    let isLatest = true;
    accountApi.openCodes().then(
      (open) => isLatest && setCodes(open),
      () => undefined,
    );
    return () => {
      isLatest = false;
    };
  }, [members, shown]);

  const issue = (request: CodeRequest) =>
    run(async () => {
      // A teen who was added a moment ago may still be in the queue.
      await syncNow();
      show(await accountApi.issueCode(request));
    });

  const cancel = ({ code }: JoinCode) =>
    run(async () => {
      await accountApi.cancelCode(code);
      show(undefined);
    });

  return { codes, shown, show, busy, issue, cancel };
}
