import { MutationCache, QueryClient } from "@tanstack/react-query";

import { showFailure } from "@/lib/messages/messages";

/**
 * Queries hold the state of requests; the data lives in records. Jobs know when
 * they are fresh and when to retry, so queries just run them, offline too.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        structuralSharing: false,
      },
      mutations: { networkMode: "always" },
    },
    // A failed action is never silent: with no `onError` of its own, it is docked.
    mutationCache: new MutationCache({
      onError(error, _input, _context, mutation) {
        if (!mutation.options.onError) showFailure(error);
      },
    }),
  });
}
