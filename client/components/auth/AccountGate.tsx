import { useEffect, type ReactNode } from "react";
import { WaitingScreen } from "@/components/sync/WaitingScreen";
import { useAppDispatch } from "@/hooks/useAppStore";
import { readLocalKey } from "@/src/services/auth/localProof";
import { clearTraces, resumeSession } from "@/src/services/auth/session";
import { afterLaunch } from "@/src/services/launch";
import { onWipe } from "@/src/services/sync";
import { LocalSignInHost } from "./LocalSignInSheet";
import { useInvitations } from "./useInvitations";
import { useProviderReturn } from "./useProviderReturn";

interface AccountGateProps {
  children: ReactNode;
}

/** Once per store: the gate mounts again after a first sync. */
const started = new WeakSet<object>();

/** Checks the session behind the first screen, which never waits for the network. */
export function AccountGate({ children }: AccountGateProps) {
  const dispatch = useAppDispatch();
  const isFinishingSignIn = useProviderReturn();
  useInvitations();

  useEffect(() => {
    if (isFinishingSignIn || started.has(dispatch)) return;
    started.add(dispatch);
    void readLocalKey();
    onWipe(() => void dispatch(clearTraces()));
    // Offline, the cache carries on. A dead session has already sealed or wiped the phone.
    afterLaunch(() => dispatch(resumeSession()).catch(() => undefined));
  }, [dispatch, isFinishingSignIn]);

  if (isFinishingSignIn) return <WaitingScreen topic="signingIn" waiting />;
  return (
    <>
      {children}
      <LocalSignInHost />
    </>
  );
}
