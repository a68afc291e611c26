import type { ReactElement } from "react";

import { scoreboard } from "@companion/core/match/scoreboard";
import { useMatchView } from "@/lib/match/match-view";

import Footnote from "../Footnote";
import TeamTable from "./TeamTable";

const TERMS =
  " ACS and ADR are combat score and damage per round. KAST is rounds with a kill, assist, survival or trade. HS is headshots and FK is first kills.";

export default function ScoreboardTab(): ReactElement {
  const { match, viewer } = useMatchView();
  return (
    <>
      {scoreboard(match, viewer).map((table, index) => (
        <TeamTable key={index} table={table} />
      ))}
      <Footnote>{`Tap a player to see the match from their side.${match.kind === "rounds" ? TERMS : ""}`}</Footnote>
    </>
  );
}
