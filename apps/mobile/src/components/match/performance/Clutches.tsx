import type { ReactElement } from "react";

import { clutchLines } from "@companion/core/match/performance";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";

import FigureTable from "../FigureTable";

export default function Clutches(): ReactElement {
  const { match, viewer } = useMatchView();
  const lines = clutchLines(match, viewer);
  if (lines.length === 0)
    return <Section title="Clutches" note="Never the last one alive" />;
  return (
    <Section
      title="Clutches"
      note={`Won ${lines.filter(({ won }) => won).length} of ${lines.length}`}
    >
      <FigureTable
        head={["Result", "Odds", "Round"]}
        rows={lines.map(({ round, against, won }) => ({
          cells: [won ? "Won" : "Lost", `1v${against}`, String(round)],
          tone: won ? "win" : "loss",
        }))}
      />
    </Section>
  );
}
