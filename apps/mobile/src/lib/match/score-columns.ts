import { formatNumber, formatPercent } from "@companion/core/format";
import { kdaText } from "@companion/core/match/labels";
import type { MatchKind } from "@companion/core/match/match";
import type { ScoreLine } from "@companion/core/match/scoreboard";

export interface ScoreColumn {
  label: string;
  width: number;
  text(line: ScoreLine): string;
}

const column = (
  label: string,
  width: number,
  text: ScoreColumn["text"],
): ScoreColumn => ({ label, width, text });

const KDA = column("K/D/A", 72, ({ totals }) => kdaText(totals));
const KD = column("K/D", 44, ({ kd }) => formatNumber(kd, 2));
const HEADSHOTS = column("HS", 42, (line) => formatPercent(line.headshotRate));

const COLUMNS: Record<MatchKind, ScoreColumn[]> = {
  rounds: [
    column("ACS", 32, ({ acs }) => formatNumber(acs)),
    KDA,
    column("ADR", 36, ({ adr }) => formatNumber(adr)),
    column("KAST", 47, ({ kast }) => formatPercent(kast)),
    HEADSHOTS,
    column("FK", 28, ({ firstKills }) => formatNumber(firstKills)),
  ],
  points: [
    column("Score", 46, ({ player }) => formatNumber(player.stats.combatScore)),
    KDA,
    KD,
    HEADSHOTS,
  ],
  "free-for-all": [KDA, KD],
};

const MOST_ABREAST: Record<MatchKind, number> = {
  rounds: 4,
  points: 3,
  "free-for-all": 2,
};

/** The figures that get a column, and the rest, which go on a line beneath. */
export function scoreColumns(
  kind: MatchKind,
  isTight: boolean,
): { abreast: ScoreColumn[]; beneath: ScoreColumn[] } {
  const count = isTight ? 2 : MOST_ABREAST[kind];
  return {
    abreast: COLUMNS[kind].slice(0, count),
    beneath: COLUMNS[kind].slice(count),
  };
}
