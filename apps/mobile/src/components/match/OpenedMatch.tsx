import type { ReactElement } from "react";

import { router } from "expo-router";

import { findParticipant, type MatchDetail } from "@companion/core/match/match";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { useAccount } from "@/lib/accounts/use-account";
import { MatchViewContext } from "@/lib/match/match-view";
import { usePointOfView } from "@/lib/match/use-point-of-view";

import MatchTabs from "./MatchTabs";
import NoStats from "./NoStats";
import PlayerPicker from "./PlayerPicker";
import ResultBanner from "./ResultBanner";

export default function OpenedMatch({
  match,
}: {
  match: MatchDetail;
}): ReactElement {
  const account = useAccount();
  const view = usePointOfView(match);
  if (!view) return <NoStats match={match} />;

  const share = (): void =>
    router.push({
      pathname: "/story",
      params: { kind: "match", id: match.id, player: view.viewer.puuid },
    });
  return (
    <MatchViewContext value={view}>
      <Screen
        title="Match"
        actions={
          <>
            <PlayerPicker />
            <IconButton icon="share-variant" label="Share" onPress={share} />
          </>
        }
      >
        {!findParticipant(match, account.id) && (
          <Notice
            icon="eye-outline"
            tone="muted"
            text={`You have no stats in this match. This is ${view.nameOf(view.viewer)}’s side of it.`}
          />
        )}
        <ResultBanner />
        <MatchTabs />
      </Screen>
    </MatchViewContext>
  );
}
