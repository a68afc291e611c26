import type { Account } from "@companion/core/account";
import { checkRecord } from "@companion/sync/alerts/records";
import { useRecord } from "@/lib/records/use-record";

/** Riot ended the account's sign-in, or its last check found none on this phone. */
export function useNeedsSignIn({ id, signedOutAt }: Account): boolean {
  const check = useRecord(checkRecord(id));
  return signedOutAt !== null || !!check?.failure?.needsSignIn;
}
