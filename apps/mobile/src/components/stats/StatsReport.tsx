import type { ReactElement } from "react";

import {
  DASH,
  formatNumber,
  formatPercent,
  formatSigned,
  plural,
} from "@companion/core/format";
import {
  agentImage,
  agentName,
  mapName,
  mapOf,
  type Names,
} from "@companion/core/match/labels";
import { spokenTally, tallyText } from "@companion/core/matches/tally";
import { rrTone } from "@companion/core/rank/rr";
import type { Stats } from "@companion/core/stats/stats";
import Section from "@/components/Section";

import BestRow from "./BestRow";
import MetricCard from "./MetricCard";
import MetricRow from "./MetricRow";

function spokenRun(length: number, result: "win" | "loss"): string {
  return `${plural(length, result, result === "win" ? "wins" : "losses")} in a row`;
}

export default function StatsReport({
  stats,
  names,
}: {
  stats: Stats;
  names: Names;
}): ReactElement {
  const { rr, runs } = stats;
  const { current } = runs;
  return (
    <>
      <Section
        title={plural(stats.matches, "match", "matches")}
        note={tallyText(stats.tally)}
        spokenNote={spokenTally(stats.tally)}
      >
        <MetricRow>
          <MetricCard
            isLarge
            label="Win rate"
            value={formatPercent(stats.winRate)}
          />
          <MetricCard isLarge label="K/D" value={formatNumber(stats.kd, 2)} />
        </MetricRow>
        <MetricRow>
          <MetricCard label="KDA" value={formatNumber(stats.kda, 2)} />
          <MetricCard
            label="Headshot rate"
            value={formatPercent(stats.headshotRate, 1)}
          />
        </MetricRow>
        <MetricRow>
          <MetricCard label="ACS" value={formatNumber(stats.acs)} />
          <MetricCard label="ADR" value={formatNumber(stats.adr)} />
          <MetricCard label="KAST" value={formatPercent(stats.kast)} />
        </MetricRow>
      </Section>
      {rr && (
        <Section
          title="Rank rating"
          note={
            rr.dodges > 0
              ? `Net includes ${plural(rr.dodges, "dodge")}`
              : undefined
          }
        >
          <MetricRow>
            <MetricCard
              label="Net RR"
              value={formatSigned(rr.net)}
              tone={rrTone(rr.net)}
            />
            <MetricCard
              label="Avg. gain"
              value={formatSigned(rr.averageGain, 1)}
            />
            <MetricCard
              label="Avg. loss"
              value={formatSigned(rr.averageLoss, 1)}
            />
          </MetricRow>
        </Section>
      )}
      <Section title="Streaks">
        <MetricRow>
          <MetricCard
            label="Current"
            value={
              current
                ? `${current.length} ${current.result === "win" ? "W" : "L"}`
                : DASH
            }
            spokenValue={
              current ? spokenRun(current.length, current.result) : undefined
            }
            tone={current?.result}
          />
          <MetricCard
            label="Best"
            spokenValue={spokenRun(runs.longestWin, "win")}
            value={runs.longestWin ? `${runs.longestWin} W` : DASH}
          />
          <MetricCard
            label="Worst"
            spokenValue={spokenRun(runs.longestLoss, "loss")}
            value={runs.longestLoss ? `${runs.longestLoss} L` : DASH}
          />
        </MetricRow>
      </Section>
      <Section title="Top agents">
        {stats.agents.map((best) => (
          <BestRow
            key={best.id}
            best={best}
            name={agentName(names, best.id)}
            image={agentImage(names, best.id)}
          />
        ))}
      </Section>
      <Section title="Top maps">
        {stats.maps.map((best) => (
          <BestRow
            key={best.id}
            best={best}
            name={mapName(names, best.id)}
            image={mapOf(names, best.id)?.minimap}
          />
        ))}
      </Section>
    </>
  );
}
