import { type CodeRequest, isUsableCode, type JoinCode } from "@family-trail/core/accounts";
import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";
import { useFamily } from "@/hooks/useFamily";
import { useServerTask } from "@/hooks/useServerTask";
import { useClock } from "@/hooks/useToday";
import { accountApi } from "@/src/services/auth/accountApi";
import { syncNow } from "@/src/services/sync";

/** The family's usable codes, which are never stored on the phone, and the one on show. */
export function useJoinCodes() {
  const members = useFamily((data) => data.members);
  const minute = useClock((time) => time);
  const [fetched, setFetched] = useState<JoinCode[]>([]);
  const [chosen, show] = useState<JoinCode>();
  const { busy, run } = useServerTask();
  // The server's clock says when a code has run out.
  const codes = useFamily(
    (data) => fetched.filter((code) => isUsableCode(data, code, 0)),
    shallowEqual,
  );

  // A join changes the members. Nothing tells of a code that ran out, or was cancelled elsewhere.
  useEffect(() => {
    let isLatest = true;
    accountApi.openCodes().then(
      (open) => isLatest && setFetched(open),
      () => undefined,
    );
    return () => {
      isLatest = false;
    };
  }, [members, chosen, minute]);

  const issue = (request: CodeRequest) =>
    run(async () => {
      // A teen who was added a moment ago may still be in the queue.
      await syncNow();
      const code = await accountApi.issueCode(request);
      setFetched((others) => [...others, code]);
      show(code);
    });

  const cancel = ({ code }: JoinCode) =>
    run(async () => {
      await accountApi.cancelCode(code);
      setFetched((all) => all.filter((each) => each.code !== code));
      show(undefined);
    });

  return {
    codes,
    shown: codes.find(({ code }) => code === chosen?.code),
    show,
    busy,
    issue,
    cancel,
  };
}
