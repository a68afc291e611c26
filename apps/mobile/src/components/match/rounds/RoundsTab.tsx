import { useState, type ReactElement } from "react";

import { roundLines } from "@companion/core/match/rounds";
import { useMatchView } from "@/lib/match/match-view";

import KillMap from "./KillMap";
import RoundHeading from "./RoundHeading";
import RoundStrip from "./RoundStrip";
import Timeline from "./Timeline";

export default function RoundsTab(): ReactElement | null {
  const { match, viewer } = useMatchView();
  const [number, setNumber] = useState(1);
  const lines = roundLines(match, viewer);
  const line = lines[number - 1];
  if (!line) return null;
  return (
    <>
      <RoundStrip lines={lines} current={number} onPick={setNumber} />
      <RoundHeading line={line} />
      <Timeline round={line.round} />
      <KillMap round={line.round} />
    </>
  );
}
