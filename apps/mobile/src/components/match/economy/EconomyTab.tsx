import type { ReactElement } from "react";

import { formatNumber, formatSigned } from "@companion/core/format";
import { economyLines, meanSpend } from "@companion/core/match/economy";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";
import { teamName } from "@/lib/match/words";

import FigureRow from "../FigureRow";
import BuyResults from "./BuyResults";
import CreditsChart from "./CreditsChart";
import RoundBuys from "./RoundBuys";

export default function EconomyTab(): ReactElement {
  const { match, viewer, isOwn, nameOf } = useMatchView();
  const lines = economyLines(match, viewer);
  const spend = meanSpend(lines);
  return (
    <>
      <FigureRow
        figures={[
          ["Spent a round", formatNumber(spend.player)],
          ["Lobby", formatNumber(spend.lobby)],
          [
            "Difference",
            formatSigned(spend.difference && Math.round(spend.difference)),
          ],
        ]}
      />
      <Section title="Spend per round">
        <CreditsChart
          bars={{
            label: nameOf(viewer),
            values: lines.map(({ spent }) => spent),
          }}
          marks={{
            label: "Lobby average",
            values: lines.map(({ lobbySpent }) => lobbySpent),
          }}
        />
      </Section>
      <Section title="Team loadouts" note="Mean per player">
        <CreditsChart
          bars={{
            label: teamName(isOwn),
            values: lines.map(({ own }) => own?.loadout ?? null),
          }}
          marks={{
            label: "Opponents",
            values: lines.map(({ other }) => other?.loadout ?? null),
          }}
        />
      </Section>
      <BuyResults lines={lines} />
      <RoundBuys lines={lines} />
    </>
  );
}
