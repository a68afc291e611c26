import type { ReactElement } from "react";

import { DASH, formatNumber } from "@companion/core/format";
import type { EconomyLine, TeamBuy } from "@companion/core/match/economy";
import Section from "@/components/Section";
import { BUY_NAMES } from "@/lib/match/words";

import FigureTable from "../FigureTable";

const buyName = (buy: TeamBuy | null): string =>
  buy ? BUY_NAMES[buy.type] : DASH;

export default function RoundBuys({
  lines,
}: {
  lines: EconomyLine[];
}): ReactElement {
  return (
    <Section title="Round by round">
      <FigureTable
        head={["Round", "Spent", "Lobby", "Team", "Enemy"]}
        shares={[1.3]}
        rows={lines.map(({ number, won, spent, lobbySpent, own, other }) => ({
          cells: [
            `${number} ${won ? "Won" : "Lost"}`,
            formatNumber(spent),
            formatNumber(lobbySpent),
            buyName(own),
            buyName(other),
          ],
          tone: won ? "win" : "loss",
        }))}
      />
    </Section>
  );
}
