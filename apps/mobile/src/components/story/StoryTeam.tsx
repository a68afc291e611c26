import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";
import {
  agentImage,
  agentName,
  kdaText,
  ordinal,
  type Names,
} from "@companion/core/match/labels";
import type { Seat } from "@companion/core/match/match";
import type { ScoreLine } from "@companion/core/match/scoreboard";
import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryPicture from "./StoryPicture";
import StoryText from "./StoryText";

const MOST_LINES = 5;

function noteOf({ acs, place }: ScoreLine): string {
  if (place !== null) return ordinal(place);
  return acs === null ? "" : `${formatNumber(acs)} ACS`;
}

/** The player's team, or the top of a free-for-all, by agent alone. */
export default function StoryTeam({
  lines,
  seat,
  names,
}: {
  lines: ScoreLine[];
  seat: Seat;
  names: Names;
}): ReactElement {
  return (
    <StoryPanel padding={0}>
      {lines.slice(0, MOST_LINES).map((line) => (
        <StoryBox
          key={line.player.seat}
          height={32}
          flexDirection="row"
          alignItems="center"
          gap={8}
          paddingHorizontal={10}
          backgroundColor={
            line.player.seat === seat ? colors["accent-wash"] : undefined
          }
        >
          <StoryBox width={22} height={22}>
            <StoryPicture url={agentImage(names, line.player.agentId)} />
          </StoryBox>
          <StoryText size={12} flex={1}>
            {agentName(names, line.player.agentId)}
          </StoryText>
          <StoryText size={12} color={colors.muted}>
            {noteOf(line)}
          </StoryText>
          <StoryText size={12} medium width={64} textAlign="right">
            {kdaText(line.totals)}
          </StoryText>
        </StoryBox>
      ))}
    </StoryPanel>
  );
}
