import type { ReactElement } from "react";

import { formatNumber, formatPercent } from "@companion/core/format";
import {
  buyResults,
  ECO_BELOW,
  HALF_BELOW,
  type EconomyLine,
} from "@companion/core/match/economy";
import Section from "@/components/Section";
import { BUY_NAMES, tally } from "@/lib/match/words";

import FigureTable from "../FigureTable";
import Footnote from "../Footnote";

export default function BuyResults({
  lines,
}: {
  lines: EconomyLine[];
}): ReactElement {
  return (
    <Section title="Results by buy type">
      <FigureTable
        head={["Team’s buy", "Won–lost", "Win rate"]}
        rows={buyResults(lines).map(({ type, won, lost, winRate }) => ({
          cells: [BUY_NAMES[type], tally(won, lost), formatPercent(winRate)],
        }))}
      />
      <Footnote>
        {`By the team’s mean loadout: eco is under ${formatNumber(ECO_BELOW)} credits and a half buy is under ${formatNumber(HALF_BELOW)}.`}
      </Footnote>
    </Section>
  );
}
