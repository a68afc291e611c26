import { useState } from "react";

import { useMutation } from "@tanstack/react-query";
import { openBrowserAsync } from "expo-web-browser";

import { toFailure } from "@companion/core/failure";
import { beginBrowserSignIn } from "@companion/sync/accounts/sign-in";
import { useSync } from "@/lib/runtime/use-runtime";

import { useFinishSignIn } from "./use-finish-sign-in";

interface BrowserSignIn {
  open(): void;
  finish(pastedAddress: string): void;
  isFinishing: boolean;
  problem: string | null;
}

export function useBrowserSignIn(): BrowserSignIn {
  const sync = useSync();
  // One attempt for the screen's life, so an address from any opening is good.
  const [signIn] = useState(() => beginBrowserSignIn(sync));
  const opening = useMutation({
    mutationFn: async () => openBrowserAsync((await signIn).url),
  });
  const finishing = useFinishSignIn(
    async (pasted: string) => (await signIn).finish(pasted),
    () => {},
  );
  return {
    open: opening.mutate,
    finish: finishing.mutate,
    isFinishing: finishing.isPending,
    problem: finishing.error && toFailure(finishing.error).message,
  };
}
