import { reviewYear } from "@companion/core/year/calendar";
import {
  readReview,
  reviewKeys,
  type Review,
} from "@companion/sync/year/read-review";
import { useAccount } from "@/lib/accounts/use-account";
import { useSaved } from "@/lib/records/use-saved";
import { useNow } from "@/lib/time/use-clock";

/** The active account's review of the latest year that has one. */
export function useReview(): {
  review: Review | undefined;
  error: unknown;
  retry(): void;
} {
  const { id } = useAccount();
  const year = reviewYear(useNow());
  const { data, error, refetch, isFetchedAfterMount } = useSaved(
    ["review", id, year],
    reviewKeys(id),
    (sync) => readReview(sync, id, year),
  );
  return {
    // A review left from an earlier visit could name a card that is now face down.
    review: isFetchedAfterMount ? data : undefined,
    error,
    retry: () => void refetch(),
  };
}
