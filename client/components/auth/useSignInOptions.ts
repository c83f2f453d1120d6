import type { SignInOptions } from "@family-trail/core/accounts";
import { useEffect, useState } from "react";
import { accountApi } from "@/src/services/auth/accountApi";

const RETRY_MS = 2000;

/** What the server offers. Until it answers, this keeps asking and gives the latest failure. */
export function useSignInOptions(): { options?: SignInOptions; failure?: unknown } {
  const [state, setState] = useState<ReturnType<typeof useSignInOptions>>({});

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let mounted = true;
    async function ask() {
      try {
        const options = await accountApi.signInOptions();
        if (mounted) setState({ options });
      } catch (failure) {
        if (!mounted) return;
        setState({ failure });
        timer = setTimeout(ask, RETRY_MS);
      }
    }
    void ask();
    return () => {
      mounted = false;
      clearTimeout(timer);
    };
  }, []);

  return state;
}
