import { useEffect } from "react";

import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { router } from "expo-router";

import { setSignInProblem } from "./problem";

/** Runs the last step of a sign-in, and goes to the Store when it succeeds. */
export function useFinishSignIn<Input = void>(
  finish: (input: Input) => Promise<unknown>,
  onError?: (error: Error) => void,
): UseMutationResult<unknown, Error, Input> {
  const queries = useQueryClient();
  const mutation = useMutation({ mutationFn: finish, onError });
  // In an effect, so that the guarded routes are there to go to.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    setSignInProblem(null);
    void queries.invalidateQueries();
    router.dismissTo("/");
  }, [mutation.isSuccess, queries]);
  return mutation;
}
