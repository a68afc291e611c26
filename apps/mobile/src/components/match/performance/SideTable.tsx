import type { ReactElement } from "react";

import { formatNumber, formatPercent } from "@companion/core/format";
import { sideLines, type SideLine } from "@companion/core/match/performance";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";
import { SIDE_NAMES } from "@/lib/match/words";

import FigureTable from "../FigureTable";

const FIGURES: [string, (line: SideLine) => string][] = [
  ["Rounds won", ({ won, rounds }) => `${won} of ${rounds}`],
  ["Kills", ({ kills }) => formatNumber(kills)],
  ["Deaths", ({ deaths }) => formatNumber(deaths)],
  ["ADR", ({ adr }) => formatNumber(adr)],
  ["KAST", ({ kast }) => formatPercent(kast)],
];

export default function SideTable(): ReactElement | null {
  const { match, viewer } = useMatchView();
  const lines = sideLines(match, viewer);
  if (lines.length === 0) return null;
  return (
    <Section title="Attack against defence">
      <FigureTable
        head={["", ...lines.map(({ side }) => SIDE_NAMES[side])]}
        rows={FIGURES.map(([label, text]) => ({
          cells: [label, ...lines.map(text)],
        }))}
        shares={[1.3]}
      />
    </Section>
  );
}
