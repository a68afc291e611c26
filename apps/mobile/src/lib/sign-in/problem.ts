import { create } from "zustand";

/** Why the last sign-in ended without an account, shown beside its retry. */
export const useSignInProblem = create<string | null>(() => null);

export function setSignInProblem(problem: string | null): void {
  useSignInProblem.setState(problem, true);
}
