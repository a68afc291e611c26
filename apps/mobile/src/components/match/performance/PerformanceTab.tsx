import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";
import { kda } from "@companion/core/match/formulas";
import {
  ACE,
  longestSpree,
  multiKills,
} from "@companion/core/match/performance";
import { scoreLines } from "@companion/core/match/scoreboard";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";

import FigureRow from "../FigureRow";
import Clutches from "./Clutches";
import HitSplit from "./HitSplit";
import SideTable from "./SideTable";
import WeaponKills from "./WeaponKills";

export default function PerformanceTab(): ReactElement | null {
  const { match, viewer } = useMatchView();
  const line = scoreLines(match).find(
    ({ player }) => player.seat === viewer.seat,
  );
  if (!line) return null;
  const hasRounds = match.kind === "rounds";
  const byMode: [string, string][] = hasRounds
    ? [
        ["First kills", formatNumber(line.firstKills)],
        ["First deaths", formatNumber(line.firstDeaths)],
      ]
    : [["Longest streak", formatNumber(longestSpree(match, viewer))]];
  return (
    <>
      <FigureRow
        figures={[
          ["K/D", formatNumber(line.kd, 2)],
          ["KDA", formatNumber(kda(line.totals), 2)],
          ...byMode,
        ]}
      />
      <WeaponKills />
      {line.headshotRate !== null && <HitSplit hits={line.totals} />}
      {hasRounds && (
        <>
          <SideTable />
          <Section title="Multi-kill rounds">
            <FigureRow
              figures={multiKills(match, viewer).map(({ kills, rounds }) => [
                kills === ACE ? "Aces" : `${kills} kills`,
                formatNumber(rounds),
              ])}
            />
          </Section>
          <Clutches />
        </>
      )}
    </>
  );
}
