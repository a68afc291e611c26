import type { ReactElement } from "react";

import { localDay } from "@companion/core/time";
import FailureNotice from "@/components/FailureNotice";
import Screen from "@/components/Screen";
import { useCatalogPart } from "@/lib/catalog/use-catalog";
import { useMatchStory } from "@/lib/story/use-match-story";

import Composer from "./Composer";
import MatchStory from "./MatchStory";
import NoStory from "./NoStory";

export default function MatchComposer({
  matchId,
  playerId,
}: {
  matchId: string;
  playerId: string;
}): ReactElement {
  const names = useCatalogPart("game");
  const { data: shared, error, refetch } = useMatchStory(matchId, playerId);
  if (!shared && error) {
    return (
      <Screen title="Story">
        <FailureNotice error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  if (!shared || names === undefined) return <NoStory />;
  return (
    <Composer name={`match-${localDay(shared.match.startedAt)}`}>
      <MatchStory shared={shared} names={names} />
    </Composer>
  );
}
