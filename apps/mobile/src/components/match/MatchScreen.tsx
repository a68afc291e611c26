import type { ReactElement } from "react";

import { isFailure } from "@companion/core/failure";
import EmptyState from "@/components/EmptyState";
import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import { useMatch } from "@/lib/match/use-match";

import OpenedMatch from "./OpenedMatch";

export default function MatchScreen({
  matchId,
}: {
  matchId: string;
}): ReactElement {
  const { data: match, error, isFetching, refetch } = useMatch(matchId);
  if (match) return <OpenedMatch match={match} />;

  const retry = (): void => void refetch();
  return (
    <Screen title="Match">
      {isFetching || !error ? (
        <Loading label="Opening the match" />
      ) : isFailure(error, "not-found") ? (
        <EmptyState
          icon="cloud-question-outline"
          title="Riot does not have this match"
          message="One that has just ended can take a minute to appear. Riot forgets old ones after some weeks."
          action={{ label: "Try again", onPress: retry }}
        />
      ) : (
        <FailureNotice error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
