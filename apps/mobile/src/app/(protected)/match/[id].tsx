import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import MatchScreen from "@/components/match/MatchScreen";

export default function MatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchScreen key={id} matchId={id} />;
}
