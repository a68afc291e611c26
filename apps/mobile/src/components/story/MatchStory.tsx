import type { ReactElement } from "react";

import {
  formatDate,
  formatNumber,
  formatPercent,
} from "@companion/core/format";
import {
  mapName,
  queueName,
  resultTone,
  resultWord,
  scoreText,
  type Names,
} from "@companion/core/match/labels";
import { outcomeFor } from "@companion/core/match/outcome";
import { roundLines } from "@companion/core/match/rounds";
import { scoreboard } from "@companion/core/match/scoreboard";
import { colors } from "@companion/ui/colors";
import { useAccount } from "@/lib/accounts/use-account";
import { useSync } from "@/lib/runtime/use-runtime";
import type { SharedMatch } from "@/lib/story/use-match-story";

import StoryFigures from "./StoryFigures";
import StoryFrame from "./StoryFrame";
import StoryPlayer from "./StoryPlayer";
import StoryRounds from "./StoryRounds";
import StoryTeam from "./StoryTeam";
import StoryText from "./StoryText";

const WASHES = {
  win: colors["win-wash"],
  loss: colors["loss-wash"],
  muted: colors.raised,
};

/** Names no player but the account's own: everyone else goes by their agent. */
export default function MatchStory({
  shared: { match, player, isOwn, rr },
  names,
}: {
  shared: SharedMatch;
  names: Names;
}): ReactElement {
  const { gameName } = useAccount();
  const now = useSync().now();
  const outcome = outcomeFor(match, player);
  const tone = resultTone(outcome);
  const lines = scoreboard(match, player)[0]?.lines ?? [];
  const line = lines.find((other) => other.player.seat === player.seat);
  const hasRounds = line !== undefined && line.acs !== null;
  const detail = [
    mapName(names, match.mapId),
    queueName(names, match.queue),
    outcome.surrendered ? "Surrender" : "",
    formatDate(match.startedAt, now),
  ];
  return (
    <StoryFrame
      kicker={isOwn ? gameName : "Match"}
      wash={WASHES[tone]}
      detail={detail.filter(Boolean).join(" · ")}
      title={
        <>
          <StoryText size={34} medium color={colors[tone]}>
            {resultWord(outcome)}
          </StoryText>
          {` ${scoreText(outcome)}`}
        </>
      }
    >
      {hasRounds && <StoryRounds rounds={roundLines(match, player)} />}
      {line && <StoryPlayer line={line} rr={rr} names={names} />}
      {hasRounds && (
        <StoryFigures
          figures={{
            ACS: formatNumber(line.acs),
            ADR: formatNumber(line.adr),
            KAST: formatPercent(line.kast),
            Headshots: formatPercent(line.headshotRate),
          }}
        />
      )}
      <StoryTeam
        lines={lines}
        seat={player.seat}
        most={hasRounds ? 5 : 8}
        names={names}
      />
    </StoryFrame>
  );
}
