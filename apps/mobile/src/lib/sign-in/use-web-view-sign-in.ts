import { useEffect, useRef, useState } from "react";

import { Failure, toFailure } from "@companion/core/failure";
import { beginWebViewSignIn } from "@companion/sync/accounts/sign-in";
import { useSync } from "@/lib/runtime/use-runtime";

import { clearWebViewCookies, readWebViewCookies } from "./cookie-jar";
import { setSignInProblem } from "./problem";
import { useFinishSignIn } from "./use-finish-sign-in";

interface WebViewSignIn {
  /** The page to show. Null before the jar is empty, and once Riot has answered. */
  url: string | null;
  /** Takes each address that the page goes to, and says whether it is Riot's answer. */
  catchAnswer(address: string): boolean;
  pageFailed(address: string): void;
}

/** `onFailed` leaves the screen; the reason is then shown beside the retry. */
export function useWebViewSignIn(onFailed: () => void): WebViewSignIn {
  const sync = useSync();
  const [signIn] = useState(() => beginWebViewSignIn(sync));
  const [isJarEmpty, setIsJarEmpty] = useState(false);
  const isOver = useRef(false);

  const fail = (error: unknown): void => {
    isOver.current = true;
    setSignInProblem(toFailure(error).message);
    onFailed();
  };
  const finish = useFinishSignIn(async (address: string) => {
    const cookies = await readWebViewCookies(signIn.cookieUrl, signIn.canRenew);
    return signIn.finish(address, cookies);
  }, fail);

  useEffect(() => {
    setSignInProblem(null);
    clearWebViewCookies().then(() => setIsJarEmpty(true), fail);
    return () => {
      if (!isOver.current) setSignInProblem("The sign-in was cancelled.");
      clearWebViewCookies().catch(() => {});
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once per attempt
  }, []);

  const catchAnswer = (address: string): boolean => {
    if (!signIn.isCallback(address)) return false;
    if (!isOver.current) finish.mutate(address);
    isOver.current = true;
    return true;
  };
  return {
    url: isJarEmpty && finish.isIdle ? signIn.url : null,
    catchAnswer,
    pageFailed(address) {
      if (catchAnswer(address) || isOver.current) return;
      const message =
        "Riot's page did not load. Check your network and try again.";
      fail(new Failure("offline", { message }));
    },
  };
}
