import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { isFailure } from "@companion/core/failure";
import EmptyState from "@/components/EmptyState";
import FailureNotice from "@/components/FailureNotice";
import { goBack } from "@/components/Header";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import { useMatch } from "@/lib/match/use-match";

import OpenedMatch from "./OpenedMatch";

export default function MatchScreen(): ReactElement {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const { data: match, error, isFetching, refetch } = useMatch(id);
  if (match) return <OpenedMatch key={match.id} match={match} />;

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
      ) : isFailure(error, "invalid") ? (
        <EmptyState
          icon="link-variant-off"
          title="No such match"
          message={error.message}
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <FailureNotice error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
