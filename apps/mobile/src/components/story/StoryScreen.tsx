import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import MarketComposer from "./MarketComposer";
import MatchComposer from "./MatchComposer";
import NoStory from "./NoStory";
import StoreComposer from "./StoreComposer";

export default function StoryScreen(): ReactElement {
  const { kind = "store", id = "", player = "" } = useLocalSearchParams();
  if (kind === "store") return <StoreComposer />;
  if (kind === "market") return <MarketComposer />;
  if (kind === "match")
    return <MatchComposer matchId={String(id)} playerId={String(player)} />;
  return <NoStory reason="This link is not to a store, a market or a match." />;
}
