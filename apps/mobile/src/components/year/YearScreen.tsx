import type { ReactElement } from "react";

import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import { useReview } from "@/lib/year/use-review";

import NoReview from "./NoReview";
import ReviewCards from "./ReviewCards";

export default function YearScreen(): ReactElement {
  const { review, error, retry } = useReview();
  if (review && (review.recap || review.journey || review.deal))
    return <ReviewCards review={review} />;
  return (
    <Screen title="Year in Review">
      <FailureNotice error={error} onRetry={retry} />
      {review ? (
        <NoReview year={review.year} />
      ) : (
        !error && <Loading label="Looking back at your year…" />
      )}
    </Screen>
  );
}
